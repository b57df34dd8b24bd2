export const PROPERTY_TYPE_ICONS = {
  flat: 'office-building',
  terraced: 'home-group',
  semi: 'home-city',
  detached: 'home',
} as const;

export const CALCULATOR_ICONS = {
  tax: 'scale-balance',
  stressTest: 'pulse',
  sale: 'tag-outline',
  stocks: 'chart-line',
} as const;
