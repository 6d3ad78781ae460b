import { expect, test } from 'vitest';
import { mergeChoice } from '../src';

const list = (letters) => letters && [...letters];

test.each([
  ['nobody else edited', 'ab', 'ab', 'bc', 'bc'],
  ['both added', 'a', 'ab', 'ac', 'acb'],
  ['both added the same', 'a', 'ab', 'ab', 'ab'],
  ['one removed and one added', 'ab', 'a', 'abc', 'ac'],
  ['both narrowed down from all', null, 'a', 'b', 'ba'],
  ['the other went back to all', 'ab', null, 'abc', 'abc'],
  ['this one goes back to all', 'a', 'ab', null, null],
  ['together they removed everything', 'ab', 'a', 'b', 'b'],
  ['the edit does not say what it saw', undefined, 'ab', 'c', 'c'],
])('a choice is merged when %s', (_, previous, saved, wanted, merged) => {
  expect(mergeChoice(list(saved), { previous: list(previous), wanted: list(wanted) })).toEqual(list(merged));
});
