const API_KEY = "preview.api";

// Read once, because the router rewrites the address as soon as it navigates.
const query = new URLSearchParams(location.search);

const askedApiUrl = query.get("api");
if (askedApiUrl) sessionStorage.setItem(API_KEY, askedApiUrl);

export const apiUrl = sessionStorage.getItem(API_KEY) ?? `http://${location.hostname}:4000`;

export const showsControls = !query.has("clean");
