import type Feather from "@expo/vector-icons/Feather";
import type { Tone } from "./palette";

export type IconName = keyof typeof Feather.glyphMap;

/** A state as people see it. It is never shown by colour alone. */
export type StatusLabel = { label: string; tone: Tone };
export type IconLabel = StatusLabel & { icon: IconName };
