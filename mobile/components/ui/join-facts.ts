/** Short facts on one line, leaving out those that are missing: "Frankfurt · 2 min ago". */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Keeps a short fact such as "2 min ago" on one line. */
export function unbroken(fact: string): string {
  return fact.replaceAll(' ', '\u00A0');
}
