import { RefundPack, routes } from '@clickweir/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { memoryRoutes } from './support/memory-routes';
import { sample } from './support/records';
import { press, runApp } from './support/run-app';

const DAY = '2026-11-01';
const period = { from: DAY, to: DAY, timeZone: 'America/New_York' };
const COUNTS = { visits: 3, adClicks: 2, fakeClicks: 1, blockedIps: 1 };

const app = runApp();

/** Steps along a chart as a screen reader does, opens the point, and gives what the ledger asked for. */
async function openPoint(chart: string, steps: number) {
  memoryRoutes.listClicks = () => sample(routes.listClicks.response, { period });
  for (let step = 0; step < steps; step += 1) {
    fireEvent(screen.getByRole('slider', { name: chart }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await press('See the clicks', 'link');
  return app.api.callsTo('listClicks').at(-1).input.query;
}

test.each(['Ad traffic', 'Site visits'])(
  '%s opens the repeated hour of a night when the clocks go back',
  async (chart) => {
    app.records.domains[0].reportTimeZone = period.timeZone;
    const points = [0, 1, 1, 2].map((hour) => ({ date: DAY, hour, ...COUNTS }));
    memoryRoutes.getReports = () => sample(routes.getReports.response, { series: { interval: 'hour', points } });
    await app.open('/reports');
    expect(await openPoint(chart, 3)).toMatchObject({ from: DAY, to: DAY, hour: `${DAY}T06:00:00.000Z` });
  },
);

test("a day of the refund pack opens Google's clicks alone", async () => {
  memoryRoutes.getRefundPack = () => sample(RefundPack, { ...COUNTS, period, days: [{ date: DAY, ...COUNTS }] });
  await app.open('/refund-pack');
  expect(await openPoint('Ad traffic', 1)).toMatchObject({ from: DAY, to: DAY, platform: 'google' });
});
