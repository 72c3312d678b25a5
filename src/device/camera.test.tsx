import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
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

beforeEach(() => jest.clearAllMocks());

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
  beforeEach(() => {
    render(<camera.Scanner torch zoom={0.25} onBarcode={onBarcode} onFailure={onFailure} />);
  });

  it("looks for no retail barcode", () => {
    expect(view().props.barcodeScannerSettings.barcodeTypes).toEqual([
      "code128",
      "qr",
      "datamatrix",
      "code39",
    ]);
  });

  it("lights the torch and zooms", () => {
    expect(view().props).toMatchObject({ enableTorch: true, zoom: 0.25 });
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

describe("the photo camera", () => {
  const shutter = createRef<Shutter>();

  beforeEach(() => {
    jest.useFakeTimers();
    render(<camera.PhotoCamera ref={shutter} onReady={onReady} onFailure={onFailure} />);
  });

  afterEach(() => jest.useRealTimers());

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
