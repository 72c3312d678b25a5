export { buildServer as setup } from "./built-server";
