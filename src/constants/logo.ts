/** The logo's geometry on a 48 × 48 canvas, shared by the app and the icon generator. */
export const LOGO = {
  size: 48,
  cornerRadius: 13,
  strokeWidth: 3.6,
  housePath: 'M24 11.5 L35.5 21 V35 H12.5 V21 Z',
  tailPath: 'M26.5 28 L37.5 39.5',
} as const;
