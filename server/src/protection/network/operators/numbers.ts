/** The AS numbers in a table that is written as text, so that each can stand beside its owner's name. */
export function numbersIn(table: string): Set<number> {
  return new Set(table.match(/(?<= )\d+(?=,|\s|$)/g)?.map(Number));
}
