export const OWNERSHIPS = ['personal', 'company'] as const;

export type Ownership = (typeof OWNERSHIPS)[number];

export function isJointlyOwned(property: {ownershipSharePct: number}): boolean {
  return property.ownershipSharePct < 100;
}
