import { expect, it } from 'vitest';
import { placementName } from '../src';

it.each([
  ['Facebook_Mobile_Feed', 'Facebook Mobile Feed'],
  ['an', 'Meta Audience Network'],
  ['mobileapp::2-com.example.word_game', 'App com.example.word_game'],
  ['youtube.com/video/a_bcdefghij', 'youtube.com/video/a_bcdefghij'],
])('the placement %s reads as %s', (value, name) => {
  expect(placementName(value, 'en')).toBe(name);
});
