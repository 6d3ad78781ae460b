const SEPARATOR = ' '.charCodeAt(0);
const scramble = (bits: number): number => Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);

/** A 48-bit hash, which a number holds exactly. node:crypto is too slow for the dozen that each hit needs. */
export function hashOf(...texts: string[]): number {
  let [high, low] = [1, 2];
  for (let nth = 0; nth < texts.length; nth += 1) {
    const text = texts[nth] as string;
    for (let index = nth > 0 ? -1 : 0; index < text.length; index += 1) {
      low = scramble(low ^ (index < 0 ? SEPARATOR : text.charCodeAt(index)));
      high = scramble((high + low) | 0);
    }
  }
  return (scramble(high) >>> 8) * 2 ** 24 + (scramble(high ^ low) >>> 8);
}
