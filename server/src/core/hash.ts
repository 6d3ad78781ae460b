const scramble = (bits: number): number => Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);

function absorb(state: Int32Array, text: string): void {
  let high = state[0] as number;
  let low = state[1] as number;
  for (let index = 0; index < text.length; index += 1) {
    low = scramble(low ^ text.charCodeAt(index));
    high = scramble((high + low) | 0);
  }
  state[0] = high;
  state[1] = low;
}

const EMPTY = Int32Array.of(1, 2);
const state = EMPTY.slice();
/** Most keys begin with the same domain's id, which is longer than the rest of them. */
const prefix = { text: '', state: EMPTY.slice() };

function absorbFirst(into: Int32Array, text: string): void {
  into.set(EMPTY);
  absorb(into, text);
}

function stateAfterPrefix(text: string): Int32Array {
  if (text !== prefix.text) {
    prefix.text = text;
    absorbFirst(prefix.state, text);
  }
  return prefix.state;
}

/** A 48-bit hash, which a number holds exactly. node:crypto is too slow for the dozen that each hit needs. */
export function hashOf(first: string, ...others: string[]): number {
  if (others.length === 0) absorbFirst(state, first);
  else state.set(stateAfterPrefix(first));
  for (const text of others) {
    absorb(state, ' ');
    absorb(state, text);
  }
  const high = state[0] as number;
  return (scramble(high) >>> 8) * 2 ** 24 + (scramble(high ^ (state[1] as number)) >>> 8);
}
