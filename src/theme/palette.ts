export type Tone = "neutral" | "accent" | "good" | "warning" | "danger" | "info";

export type Palette = {
  canvas: string;
  card: string;
  bar: string;
  button: string;
  banner: string;
  divider: string;
  outline: string;
  text: string;
  panel: string;
  action: string;
  /** Light cards are lifted by a shadow, dark ones by an outline. */
  cardShadow: string;
  cardOutline: string;
} & Record<Tone, string>;

export const light: Palette = {
  canvas: "#F0F4F5",
  card: "#FFFFFF",
  bar: "#E7EDEF",
  button: "#FFFFFF",
  banner: "#F0E5C6",
  divider: "#E3EAEC",
  outline: "#7C8F95",
  text: "#122126",
  panel: "#0B4755",
  action: "#FFC83D",
  cardShadow: "#0B475514",
  cardOutline: "#FFFFFF",
  neutral: "#4A5A60",
  accent: "#0B4755",
  good: "#14683F",
  warning: "#7A5000",
  danger: "#B0242A",
  info: "#1F5E8E",
};

export const dark: Palette = {
  canvas: "#14191B",
  card: "#1D2427",
  bar: "#1D2427",
  button: "#2C363A",
  banner: "#3A3320",
  divider: "#2C363A",
  outline: "#71848B",
  text: "#E8EEF0",
  panel: "#12343D",
  action: "#E9B83A",
  cardShadow: "#00000000",
  cardOutline: "#2C363A",
  neutral: "#A2B1B6",
  accent: "#8AD4DE",
  good: "#52D99A",
  warning: "#F0B545",
  danger: "#FF9090",
  info: "#8CC3EC",
};

/** For what lies on the panel, the main action, a camera picture or a photo, in either theme. */
export const fixed = {
  onAction: "#122126",
  onDark: "#FFFFFF",
  onDarkQuiet: "#DCE8EB",
  panelBox: "#FFFFFF21",
  scrim: "#0A1012CC",
  backdrop: "#0A101280",
  camera: "#22292C",
};

/** A colour at 12%, as the background for text of that colour. */
export function tint(color: string): string {
  return `${color}1F`;
}
