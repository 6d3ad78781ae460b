import { truncate } from 'lodash-es';

const LONGEST = 200;
/** From an ASCII sign to its full-width twin. */
const TO_FULL_WIDTH = 0xfee0;

/**
 * Makes a stranger's words safe inside a chat message. The tools share no way to escape, so signs that would begin a
 * mention, an entity or markup become look-alikes, and addresses are broken: `spam(.)example`.
 */
export function inert(text: string): string {
  return truncate(text.replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ').trim(), { length: LONGEST, omission: '…' })
    .replace(/[<>@[\]*_~`|\\{}]|&(?=#?\w+;)/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + TO_FULL_WIDTH))
    .replace(/(?<=\S)[.。．｡](?=\p{L}{2})|:(?=\/\/)|(?<=\b(mailto|tel)):/giu, '($&)');
}
