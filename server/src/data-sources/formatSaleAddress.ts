/** Formats HM Land Registry's unit (SAON), building (PAON) and street fields as one line. */
export function formatSaleAddress(saon: string, paon: string, street: string): string {
  const endsWithNumber = /\d[A-Z]?$/i.test(paon);
  const parts = endsWithNumber ? [saon, `${paon} ${street}`.trim()] : [saon, paon, street];
  return parts
    .filter(part => part !== '')
    .join(', ')
    .replace(/\b[A-Z][A-Z']+/g, word => word.charAt(0) + word.slice(1).toLowerCase());
}
