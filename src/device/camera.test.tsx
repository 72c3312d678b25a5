import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import { Platform } from "react-native";
import { camera } from "./camera";
import type { Shutter } from "./device";

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: () => mockAnswer(),
    requestCameraPermissionsAsync: () => mockAnswer(),
  },
  CameraView: class extends jest.requireActual("react").Component {
    takePictureAsync = () => mockCapture();
    render = () => null;
  },
}));

const mockAnswer = jest.fn();
const mockCapture = jest.fn();
const onBarcode = jest.fn();
const onReady = jest.fn();
const onFailure = jest.fn();

const view = () => screen.UNSAFE_getByType(CameraView);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

function renderScanner(zoom = "none") {
  render(<camera.Scanner torch zoom={zoom} onBarcode={onBarcode} onFailure={onFailure} />);
  fireEvent(view(), "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 190 } } });
}

it.each([
  ["granted", true, "granted"],
  ["undetermined", true, "undetermined"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])("reads a permission of %s (can ask again: %s) as %s", async (status, canAskAgain, expected) => {
  mockAnswer.mockResolvedValue({ status, canAskAgain });

  expect(await camera.permission()).toBe(expected);
  expect(await camera.requestPermission()).toBe(expected);
});

describe("the scanner", () => {
  beforeEach(() => renderScanner());

  function readAt(x, y, width, height) {
    const bounds = { origin: { x, y }, size: { width, height } };
    fireEvent(view(), "barcodeScanned", { type: "code128", data: "QT4B000017", bounds });
  }

  it("looks for the labels of headsets and cartons, and for no retail barcode", () => {
    expect(view().props.barcodeScannerSettings.barcodeTypes).toEqual([
      "code128",
      "qr",
      "datamatrix",
      "pdf417",
      "code39",
    ]);
  });

  it("lights the torch", () => {
    expect(view().props.enableTorch).toBe(true);
  });

  it.each([
    ["above", 80, -110],
    ["below", 80, 240],
    ["left of", -260, 70],
    ["right of", 400, 70],
  ])("drops a barcode %s the strip that is on screen", (_, x, y) => {
    readAt(x, y, 200, 50);

    expect(onBarcode).not.toHaveBeenCalled();
  });

  it.each([
    ["in the middle", 80, 70, 200, 50],
    ["that is mostly out of view", 80, -40, 200, 50],
    ["larger than the view", -30, -60, 420, 320],
    ["with empty bounds", 0, 0, 0, 0],
  ])("takes a barcode %s", (_, x, y, width, height) => {
    readAt(x, y, width, height);

    expect(onBarcode).toHaveBeenCalled();
  });

  it.each([
    ["an iPhone's read, which has no raw value", "QT4B000017", undefined, "QT4B000017"],
    ['an Android read whose raw value is "null"', "QT4B000017", "null", "QT4B000017"],
    ["GS1-128 with its prefix", "21QT4B000017", "]C121QT4B000017", "]C121QT4B000017"],
    ["GS1 with its separator", "21QT4B1710LOT3", "21QT4B17\u001D10LOT3", "21QT4B17\u001D10LOT3"],
  ])("passes on %s", (_, data, raw, text) => {
    fireEvent(view(), "barcodeScanned", { type: "code128", data, raw });

    expect(onBarcode).toHaveBeenCalledWith({ text, mayMisread: false });
  });

  it.each(["code39", "org.iso.Code39"])("doubts one read of the type %s", type => {
    fireEvent(view(), "barcodeScanned", { type, data: "QT4B000017" });

    expect(onBarcode).toHaveBeenCalledWith({ text: "QT4B000017", mayMisread: true });
  });

  it("ignores a code that holds no text", () => {
    fireEvent(view(), "barcodeScanned", { type: "qr" });

    expect(onBarcode).not.toHaveBeenCalled();
  });

  it("says when the camera won't start", () => {
    fireEvent(view(), "mountError", { message: "Camera in use" });

    expect(onFailure).toHaveBeenCalled();
  });
});

describe("each step of the zoom", () => {
  function zoomValuesOn(platform) {
    const replaced = jest.replaceProperty(Platform, "OS", platform);
    const values = ["none", "medium", "close"].map(zoom => {
      renderScanner(zoom);
      return view().props.zoom;
    });

    replaced.restore();
    return values;
  }

  it("magnifies on an Android camera that reaches only 4x", () => {
    expect(zoomValuesOn("android").map(value => Math.max(1, value * 4))).toEqual([1, 1.2, 2]);
  });

  it("stays usable on an iPhone camera that reaches 120x", () => {
    expect(zoomValuesOn("ios").map(value => Math.round(120 ** value))).toEqual([1, 2, 3]);
  });
});

describe.each(["Scanner", "PhotoCamera"])("%s, a few seconds after opening", name => {
  const Camera = camera[name];

  beforeEach(() => {
    render(<Camera zoom="none" onReady={onReady} onFailure={onFailure} />);
  });

  it("fails if the camera is busy, which Android never reports", () => {
    jest.advanceTimersByTime(6_000);

    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  it("goes on if the camera became ready", () => {
    fireEvent(view(), "cameraReady");
    jest.advanceTimersByTime(60_000);

    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe("the photo camera", () => {
  const shutter = createRef<Shutter>();

  beforeEach(() => {
    render(<camera.PhotoCamera ref={shutter} onReady={onReady} onFailure={onFailure} />);
  });

  it("says when it is ready", () => {
    fireEvent(view(), "cameraReady");

    expect(onReady).toHaveBeenCalled();
  });

  it("gives the photo's temporary file", async () => {
    mockCapture.mockResolvedValue({ uri: "file:///cache/shot.jpg" });

    expect(await shutter.current?.takePhoto()).toBe("file:///cache/shot.jpg");
  });

  it("passes on a capture that fails", async () => {
    mockCapture.mockRejectedValue(new Error("Camera is not ready yet"));

    await expect(shutter.current?.takePhoto()).rejects.toThrow("not ready");
  });

  it("gives up on a capture that never ends", async () => {
    mockCapture.mockReturnValue(new Promise(() => {}));

    const photo = shutter.current?.takePhoto();
    jest.advanceTimersByTime(10_000);

    await expect(photo).rejects.toThrow("The camera took no photo.");
  });
});
