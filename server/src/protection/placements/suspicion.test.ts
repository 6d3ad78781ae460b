import { map, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { agreesWithReport, findSuspects } from './suspicion';

const placement = (value: string, adClicks: number, readers: number, unknown = 0) => ({
  value,
  adClicks,
  readers,
  nonReaders: adClicks - readers - unknown,
  unattended: 0,
});
const HONEST = times(10, (index) => placement(`honest ${index}`, 10, 3));

test('nobody reading, where others do, makes a suspect', () => {
  expect(findSuspects([...HONEST, placement('junk', 38, 0)])).toMatchObject([{ value: 'junk', readersElsewhere: 30 }]);
});

test('visits that look like programs make a suspect sooner, unless those of other placements look the same', () => {
  const bots = { ...placement('bots', 17, 0), unattended: 12 };
  expect(map(findSuspects([...HONEST, bots]), 'value')).toEqual(['bots']);
  expect(findSuspects([...HONEST.map((row) => ({ ...row, unattended: 5 })), bots])).toEqual([]);
  expect(findSuspects([...HONEST, { ...placement('read', 60, 6), unattended: 54 }])).toEqual([]);
});

test('a stray reader does not clear a junk placement, and neither does a crowd of others like it', () => {
  const junk = [placement('stray', 90, 1), ...times(20, (index) => placement(`junk ${index}`, 500, index % 3))];
  expect(map(findSuspects([...HONEST, ...junk]), 'value')).toEqual(map(junk, 'value'));
});

test.each([
  ['a busy publisher whose visitors read far less than others', [...HONEST, placement('busy', 5000, 300)]],
  ['a short run of bounces', [...HONEST, placement('unlucky', 19, 0)]],
  ['visits whose ends are unknown', [...HONEST, placement('in an app', 200, 0, 190)]],
  ['a page that hardly anybody reads', [placement('other', 200, 6), placement('unlucky', 60, 0)]],
  ['too few other visits to compare with', [placement('other', 5, 5), placement('alone', 500, 0)]],
  ['a page that nobody reads', [placement('one', 500, 0), placement('other', 500, 0)]],
  ['bots elsewhere that pretend to read', [placement('bots', 9000, 9000), placement('busy', 500, 40)]],
])('no suspect comes of %s', (_, placements) => {
  expect(findSuspects(placements)).toEqual([]);
});

test("Google's report has to show about as many clicks, and neither far fewer nor far more", () => {
  expect([0, 20, 32, 40, 60, 400].filter((reported) => agreesWithReport(40, reported))).toEqual([32, 40, 60]);
});
