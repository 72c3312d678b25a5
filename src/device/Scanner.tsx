import {
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
  type BarcodeType,
} from "expo-camera";
import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, type LayoutRectangle } from "react-native";
import { isBarcodeInView } from "./barcode-in-view";
import type { ScannerProps, Zoom } from "./device";
import { useReadyDeadline } from "./useReadyDeadline";

const SELF_CHECKING: BarcodeType[] = ["code128", "qr", "datamatrix", "pdf417"];

// No EAN, UPC or ITF: the product code on a box would pass for a serial.
const SETTINGS: BarcodeSettings = { barcodeTypes: [...SELF_CHECKING, "code39"] };

// Android multiplies the camera's greatest zoom, which may be only 4x, by the value, and treats
// anything under 1x as 1x. iOS raises its greatest zoom to the power of the value.
const ANDROID_ZOOM: Record<Zoom, number> = { none: 0, medium: 0.3, close: 0.5 };
const IOS_ZOOM: Record<Zoom, number> = { none: 0, medium: 0.12, close: 0.25 };

const GS1_128_PREFIX = "]C1";
const GS1_SEPARATOR = "\u001D";

function isGs1(encoded: string): boolean {
  return encoded.startsWith(GS1_128_PREFIX) || encoded.includes(GS1_SEPARATOR);
}

export function Scanner({ torch, zoom, onBarcode, onFailure }: ScannerProps): ReactNode {
  const [view, setView] = useState<LayoutRectangle>();
  const markReady = useReadyDeadline(onFailure);

  function report({ type, data, raw, bounds }: BarcodeScanningResult): void {
    if (view && !isBarcodeInView(bounds, view)) return;

    // Android's `data` is meant for display, and can lose the marks between GS1 fields.
    const text = raw && isGs1(raw) ? raw : data;

    // iOS gives no text for a code that holds binary data.
    if (!text) return;

    // iOS has its own names for Code 39 and PDF417, so any other name is doubted.
    onBarcode({ text, mayMisread: SELF_CHECKING.every(checked => checked !== type) });
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      zoom={Platform.OS === "android" ? ANDROID_ZOOM[zoom] : IOS_ZOOM[zoom]}
      barcodeScannerSettings={SETTINGS}
      // Always set: Android rebuilds the camera when the handler comes or goes.
      onBarcodeScanned={report}
      onLayout={event => setView(event.nativeEvent.layout)}
      onCameraReady={markReady}
      onMountError={onFailure}
    />
  );
}
