/** A line's texts are slices of the chunk that was read. One that is kept without being copied keeps all of the chunk. */
export const copyText = (text: string): string => Buffer.from(text).toString();
