// What the system reports as the on-screen keyboard comes and goes.
import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

export function showKeyboard() {
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } }));
}

export function hideKeyboard() {
  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
}

afterEach(hideKeyboard);
