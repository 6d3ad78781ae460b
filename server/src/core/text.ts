/** Without case or accents, so that `sao paulo` equals São Paulo. */
export const fold = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
