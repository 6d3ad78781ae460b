/** A version 7 UUID. Its leading time keeps the server's index compact, and `crypto.randomUUID` needs HTTPS. */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  const random = Array.from(crypto.getRandomValues(new Uint8Array(18)), (byte) => (byte % 16).toString(16)).join('');
  return (time + random).replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-7$3-8$4-');
}

/** Two 32-bit multiplicative hashes side by side. It tells devices apart, and keeps no secret. */
export function hash(text: string): string {
  return [16777619, 1540483477]
    .map((multiplier) => {
      let state = 1;
      for (let index = 0; index < text.length; index += 1)
        state = Math.imul(state ^ text.charCodeAt(index), multiplier);
      return (state >>> 0).toString(16).padStart(8, '0');
    })
    .join('');
}
