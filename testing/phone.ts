import { createElement, useEffect, useImperativeHandle } from "react";
import type { Device } from "../src/device/device";
import { FIX, jpeg } from "./inputs";

/** A phone's hardware, as plain fields that a test sets and reads. It outlives the app on it. */
export function createPhone(apiUrl = "https://server.test") {
  const networkListeners = new Set<(connected: boolean) => void>();

  const phone = {
    hasSignal: true,
    /** Stands between the app and the server. `pass` makes the real call. */
    intercept: (call, pass) => pass(),
    calls: [] as { method: string; path: string; body: unknown }[],
    cameraPermission: "granted",
    locationPermission: "granted",
    findFix: async () => ({ fix: FIX }),
    /** The props of each camera view that is mounted. */
    cameras: new Set(),
    mostCamerasAtOnce: 0,
    /** The props of the calendar, while one is open. */
    calendar: null,
    gallery: [] as string[],
    pendingPicks: [] as string[],
    photos: new Set<string>(),
    files: new Map<string, string>(),
    token: null as string | null,
    sounds: [] as string[],
    notifications: [] as string[],
    wasAskedToNotify: false,
    sharedPages: [] as string[],
    dialled: [],
    settingsOpened: 0,

    callsTo: (path: string) => phone.calls.filter(call => call.path === path),

    setSignal(hasSignal: boolean) {
      phone.hasSignal = hasSignal;
      networkListeners.forEach(listener => listener(hasSignal));
    },
  };

  function Scanner(props) {
    useEffect(() => {
      phone.cameras.add(props);
      phone.mostCamerasAtOnce = Math.max(phone.mostCamerasAtOnce, phone.cameras.size);

      return () => void phone.cameras.delete(props);
    }, [props]);

    return null;
  }

  function PhotoCamera({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => "file:///cache/shot.jpg" }));
    useEffect(() => onReady(), [onReady]);

    return createElement(Scanner);
  }

  function Calendar(props) {
    useEffect(() => {
      phone.calendar = props;
      return () => void (phone.calendar = null);
    }, [props]);

    return null;
  }

  const device: Device = {
    apiUrl,
    appVersion: "1.0.0",
    camera: {
      Scanner,
      PhotoCamera,
      permission: async () => phone.cameraPermission,
      requestPermission: async () => phone.cameraPermission,
    },
    gallery: {
      pick: async limit => phone.gallery.slice(0, limit),
      recoverPicks: async () => phone.pendingPicks.splice(0),
    },
    photos: {
      keep: async id => void phone.photos.add(id),
      uriOf: id => `file:///photos/${id}.jpg`,
      read: async id => (phone.photos.has(id) ? jpeg() : null),
      list: async () => [...phone.photos],
      remove: async id => void phone.photos.delete(id),
    },
    files: {
      read: async name => phone.files.get(name) ?? null,
      write: async (name, text) => void phone.files.set(name, text),
      clear: async () => phone.files.clear(),
    },
    location: { permission: async () => phone.locationPermission, findFix: () => phone.findFix() },
    keychain: {
      read: async () => phone.token,
      write: async token => void (phone.token = token),
      remove: async () => void (phone.token = null),
    },
    network: {
      async fetch(url, init) {
        if (!phone.hasSignal || init.signal?.aborted) throw new Error("fetch failed");

        const call = { ...init, path: url.slice(apiUrl.length) };
        phone.calls.push(call);
        return phone.intercept(call, () => fetch(url, init));
      },
      watch(listener) {
        networkListeners.add(listener);
        listener(phone.hasSignal);
        return () => networkListeners.delete(listener);
      },
    },
    notifications: {
      requestPermission: async () => void (phone.wasAskedToNotify = true),
      show: async title => void phone.notifications.push(title),
    },
    Calendar,
    playSound: sound => phone.sounds.push(sound),
    sharePdf: async html => void phone.sharedPages.push(html),
    call: async phoneNumber => void phone.dialled.push(phoneNumber),
    openSettings: async () => void phone.settingsOpened++,
  };

  return Object.assign(phone, { device });
}
