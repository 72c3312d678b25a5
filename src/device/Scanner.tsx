import {
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
  type BarcodeType,
} from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ScannerProps } from "./device";

const SELF_CHECKING: BarcodeType[] = ["code128", "qr", "datamatrix"];

// No EAN, UPC or ITF: the product code on a box would pass for a serial.
const SETTINGS: BarcodeSettings = { barcodeTypes: [...SELF_CHECKING, "code39"] };

const GS1_128_PREFIX = "]C1";
const GS1_SEPARATOR = "\u001D";

function isGs1(encoded: string): boolean {
  return encoded.startsWith(GS1_128_PREFIX) || encoded.includes(GS1_SEPARATOR);
}

export function Scanner({ torch, zoom, onBarcode, onFailure }: ScannerProps): ReactNode {
  function report({ type, data, raw }: BarcodeScanningResult): void {
    // Android's `data` is meant for display, and can lose the marks between GS1 fields.
    const text = raw && isGs1(raw) ? raw : data;

    // iOS gives no text for a code that holds binary data.
    if (!text) return;

    // iOS has its own name for Code 39, so it is known by being none of the others.
    onBarcode({ text, mayMisread: SELF_CHECKING.every(checked => checked !== type) });
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      zoom={zoom}
      barcodeScannerSettings={SETTINGS}
      // Always set: Android rebuilds the camera when the handler comes or goes.
      onBarcodeScanned={report}
      onMountError={onFailure}
    />
  );
}
