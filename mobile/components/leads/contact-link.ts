import type { AnswerKind } from '@clickweir/contract';

/** The link that calls or writes to an answer. A stranger typed it, so it can add no mail header or dialling code. */
export function contactLink(kind: AnswerKind, value: string): string | undefined {
  const text = value.trim();
  if (kind === 'email' && /^[^\s@,;]+@[^\s@,;]+$/.test(text))
    return `mailto:${text.split('@').map(encodeURIComponent).join('@')}`;
  const [number] = (kind === 'phone' && /\+?\d[\d\s().-]{4,}/.exec(text)) || [];
  return number && `tel:${number.replace(/[^+\d]/g, '')}`;
}
