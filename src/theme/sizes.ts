export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = {
  input: 12,
  button: 16,
  card: 20,
  panel: 24,
  sheet: 28,
  round: 999,
} as const;

export const GUTTER = space.lg;

export const TOUCH_TARGET = 48;
