import { fold } from '../../../core/text';

export function wordsOf(text: string): string[] {
  return (
    fold(text)
      .replace(/['’]/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}

export interface Phrases {
  has(phrase: string): boolean;
  /** How many of the phrases stand, as whole words, among these words. */
  countIn(words: string[]): number;
  /** Whether the words spell one phrase and nothing else, however they are spaced. */
  spelledBy(words: string[]): boolean;
  /** The words that are left when every phrase is taken out. */
  removeFrom(words: string[]): string[];
}

/** Reads a comma-separated list of folded phrases. */
export function phrases(list: string): Phrases {
  const all = new Set(list.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' ')));
  const unspaced = new Set([...all].map((phrase) => phrase.replaceAll(' ', '')));
  const longestFirst = [...all].sort((one, other) => other.length - one.length);
  const anyPhrase = new RegExp(`(?<!\\S)(${longestFirst.join('|')})(?!\\S)`, 'g');
  return {
    has: (phrase) => all.has(phrase),
    countIn(words) {
      const text = ` ${words.join(' ')} `;
      return [...all].filter((phrase) => text.includes(` ${phrase} `)).length;
    },
    spelledBy: (words) => unspaced.has(words.join('')),
    removeFrom: (words) => words.join(' ').replace(anyPhrase, '').match(/\S+/g) ?? [],
  };
}
