import { version } from "../../package.json";
import type { Device } from "../../src/device/device";
import { apiUrl } from "./address";
import { Calendar } from "./Calendar";
import { camera, location, network } from "./sensors";
import { files, keychain, photos } from "./storage";
import { useDrawer } from "./switches";

export const previewDevice: Device = {
  apiUrl,
  appVersion: version,
  camera,
  gallery: { pick: pickFiles, recoverPicks: () => Promise.resolve([]) },
  photos,
  files,
  location,
  keychain,
  network,
  notifications: {
    requestPermission: () => Promise.resolve(),
    show: (title, body) => Promise.resolve(console.info(`Notification: ${title}. ${body}`)),
  },
  Calendar,
  playSound: sound => console.debug(`Sound: ${sound}`),
  sharePdf: openToPrint,
  call: phoneNumber => Promise.resolve(window.alert(`A phone would now dial ${phoneNumber}.`)),
  openSettings: () => Promise.resolve(useDrawer.setState({ open: true })),
};

function pickFiles(limit: number): Promise<string[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.multiple = limit > 1;

  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const picked = Array.from(input.files ?? []).slice(0, limit);
      resolve(picked.map(file => URL.createObjectURL(file)));
    };
    input.click();
  });
}

function openToPrint(html: string): Promise<void> {
  const page = new Blob([html], { type: "text/html;charset=utf-8" });
  const tab = window.open(URL.createObjectURL(page));

  return tab ? Promise.resolve() : Promise.reject(new Error("The browser blocked the new tab."));
}
