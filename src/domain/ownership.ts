export const OWNERSHIPS = ['personal', 'company'] as const;

export type Ownership = (typeof OWNERSHIPS)[number];
