import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand/vanilla";
import { messageOf } from "../lib/errors";

type Toast = { message: string; tone: "good" | "danger" };

export const toasts = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

function show(toast: Toast): void {
  toasts.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showSuccess(message: string): void {
  show({ message, tone: "good" });
}

export function showFailure(error: unknown): void {
  show({ message: messageOf(error), tone: "danger" });
}

export function hideToast(): void {
  toasts.setState({ toast: null });
}
