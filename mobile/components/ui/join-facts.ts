/** Short facts on one line, leaving out those that are missing: "Frankfurt · 2 min ago". */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
