import type { ComponentType, Ref } from "react";

/** `denied` can be asked for again. `blocked` can only be changed in Settings. */
export type Permission = "granted" | "undetermined" | "denied" | "blocked";

export type Barcode = {
  text: string;
  /** Code 39 has no check digit, so one read of it can be another valid-looking serial. */
  mayMisread: boolean;
};

/** A step magnifies differently on each phone, so none is named "2x". */
export type Zoom = "none" | "medium" | "close";

export type ScannerProps = {
  torch: boolean;
  zoom: Zoom;
  /** Called for every frame in which a barcode is in view, so many times for one label. */
  onBarcode: (barcode: Barcode) => void;
  onFailure: () => void;
};

export type Shutter = {
  /** Gives a temporary file's URI. Rejects rather than hangs. */
  takePhoto: () => Promise<string>;
};

export type PhotoCameraProps = {
  ref: Ref<Shutter>;
  onReady: () => void;
  onFailure: () => void;
};

export type CalendarProps = {
  value: Date;
  earliest?: Date;
  onPick: (date: Date) => void;
  /** Called by a calendar that is a dialog, as it closes. Unmount it then. */
  onClose: () => void;
};

export type Fix = { lat: number; lng: number; accuracyM: number };
export type FixFailure = "denied" | "switched_off" | "approximate" | "no_fix";
export type FixResult = { fix: Fix } | { failure: FixFailure };

export type Sound = "added" | "unexpected" | "duplicate" | "invalid";

/** What only a phone can do. Everything else imports its library directly. */
export type Device = {
  apiUrl: string;
  appVersion: string;

  camera: {
    /** Both views fill their parent. Mount one at a time, and only after permission is granted. */
    Scanner: ComponentType<ScannerProps>;
    PhotoCamera: ComponentType<PhotoCameraProps>;
    permission: () => Promise<Permission>;
    requestPermission: () => Promise<Permission>;
  };

  gallery: {
    /** Temporary URIs, at most `limit` of them; none when the user cancels. */
    pick: (limit: number) => Promise<string[]>;
    /** What was picked while Android had destroyed the app behind the picker. Given once. */
    recoverPicks: () => Promise<string[]>;
  };

  /** Damage photos that wait to be sent, each known by a uuid. */
  photos: {
    /** Re-encodes a temporary image as a small JPEG and moves it where the system leaves it be. */
    keep: (id: string, temporaryUri: string) => Promise<void>;
    uriOf: (id: string) => string;
    /** The photo as a part of a form, or null when its file is gone. */
    read: (id: string) => Promise<Blob | null>;
    list: () => Promise<string[]>;
    remove: (id: string) => Promise<void>;
  };

  /** Copies of the server's data that are too large for AsyncStorage. */
  files: {
    read: (name: string) => Promise<string | null>;
    write: (name: string, text: string) => Promise<void>;
    /** Removes the copies, shared reports and cached images. Leaves `photos` alone. */
    clear: () => Promise<void>;
  };

  location: {
    permission: () => Promise<Permission>;
    /** Asks for permission, then waits up to 20 s for a fix within 100 m. Never rejects. */
    findFix: (signal: AbortSignal) => Promise<FixResult>;
  };

  /** The session token. A read that rejects means "try later", not "signed out". */
  keychain: {
    read: () => Promise<string | null>;
    write: (token: string) => Promise<void>;
    remove: () => Promise<void>;
  };

  network: {
    fetch: (url: string, init: RequestInit) => Promise<Response>;
    /** Reports the present state and then each change. Returns a function that stops it. */
    watch: (listener: (connected: boolean) => void) => () => void;
  };

  /** Neither rejects: a refusal to notify must not fail a sync. */
  notifications: {
    /** Prompts only a user who has never been asked. */
    requestPermission: () => Promise<void>;
    show: (title: string, body: string) => Promise<void>;
  };

  Calendar: ComponentType<CalendarProps>;
  playSound: (sound: Sound) => void;
  sharePdf: (html: string, fileName: string) => Promise<void>;
  /** Opens the dialler with this number, as operations typed it. */
  call: (phoneNumber: string) => Promise<void>;
  openSettings: () => Promise<void>;
};
