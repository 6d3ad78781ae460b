import { RangeTable } from '../ranges';
import { kindOfOperator, type OperatorKind } from './kind';

/** An autonomous system: an ISP, a host, or a company with addresses of its own. */
export class Operator {
  private knownKind: OperatorKind | undefined;

  constructor(
    readonly asn: number,
    readonly name: string,
  ) {}

  get kind(): OperatorKind {
    return (this.knownKind ??= kindOfOperator(this.asn, this.name));
  }
}

const NEWLINE = 10;

function countLines(file: Buffer): number {
  let lines = 1;
  for (let at = file.indexOf(NEWLINE); at >= 0; at = file.indexOf(NEWLINE, at + 1)) lines += 1;
  return lines;
}

/**
 * Reads sorted `first,last,asn,name` rows. There are 400,000, so they go straight into the table: a CSV library's row
 * arrays would hold up the first hit for most of a second.
 */
export function readOperators(file: Buffer, family: 4 | 6): RangeTable<Operator> {
  const table = new RangeTable<Operator>(countLines(file));
  const operators = new Map<number, Operator>();
  const toKey = family === 4 ? BigInt : (digits: string) => BigInt(digits) >> 64n;
  for (let start = 0; start < file.length;) {
    const next = file.indexOf(NEWLINE, start) + 1 || file.length;
    const row = /^(\d+),(\d+),(\d+),/.exec(file.toString('latin1', start, next));
    if (row) {
      const [numbers, first = '', last = '', asnText] = row;
      const asn = Number(asnText);
      let operator = operators.get(asn);
      if (!operator) {
        const name = file.toString('utf8', start + numbers.length, next).replaceAll('"', '');
        operator = new Operator(asn, name.trim());
        operators.set(asn, operator);
      }
      table.append({ first: toKey(first), last: toKey(last), value: operator });
    }
    start = next;
  }
  return table;
}
