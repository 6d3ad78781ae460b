/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

export const isStorable = (text: string): boolean => text.search(UNSTORABLE) < 0;

export const toStorable = (text: string, replacement = ''): string => text.replace(UNSTORABLE, replacement);
