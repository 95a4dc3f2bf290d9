export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { field: 12, button: 16, card: 20, sheet: 24, full: 999 } as const;

export const size = { control: 52, touchTarget: 44 } as const;

export const shadow = {
  card: '0 2px 6px rgba(40, 10, 25, 0.04)',
  hero: '0 6px 12px rgba(70, 10, 42, 0.2)',
  toast: '0 6px 16px rgba(0, 0, 0, 0.24)',
} as const;

export const MOTION_DURATION_MS = 200;
