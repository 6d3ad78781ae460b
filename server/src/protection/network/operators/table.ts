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

const KEY_OF_DIGITS = {
  4: (digits: string) => BigInt(Number(digits)),
  6: (digits: string) => BigInt(digits) >> 64n,
};

function countLines(text: string): number {
  let lines = 1;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) lines += 1;
  return lines;
}

/**
 * Reads sorted `first,last,asn,name` rows. There are 400,000, so they go straight into the table: a CSV library's row
 * arrays would hold up the first hit.
 */
export function readOperators(file: Buffer, family: 4 | 6): RangeTable<Operator> {
  const text = file.toString('latin1');
  const table = new RangeTable<Operator>(countLines(text));
  const operators = new Map<number, Operator>();
  const toKey = KEY_OF_DIGITS[family];
  const rows = /^(\d+),(\d+),(\d+),(.*)/gm;
  for (let row = rows.exec(text); row; row = rows.exec(text)) {
    const [, first = '', last = '', number, rawName = ''] = row;
    const asn = Number(number);
    let operator = operators.get(asn);
    if (!operator) {
      // From the bytes, because a slice of the text would keep all of it in memory.
      const name = file.toString('utf8', rows.lastIndex - rawName.length, rows.lastIndex);
      operator = new Operator(asn, name.replaceAll('"', '').trim());
      operators.set(asn, operator);
    }
    table.append({ first: toKey(first), last: toKey(last), value: operator });
  }
  return table;
}
