import { AdConnection, Dashboard, ReportAccount } from '@clickweir/contract';
import { screen } from 'expo-router/testing-library';
import { memoryRoutes } from './support/memory-routes';
import { sample } from './support/records';
import { press, runApp } from './support/run-app';

const app = runApp();

function openDashboard(trouble, connection) {
  const health = { health: 'trouble', troubles: [trouble] };
  const items = [sample(AdConnection, { ...connection, externalAccountId: '4100000507' })];
  memoryRoutes.getDashboard = () => sample(Dashboard, { ...health, account: sample(ReportAccount) });
  memoryRoutes.getDomainHealth = () => ({ ...health, lastVisitAt: null });
  memoryRoutes.listConnections = () => ({ items, nextCursor: null, platformsSetUp: ['google'], grants: [] });
  return app.open();
}

test('figures that never came are called missing, and Review says what happens next', async () => {
  await openDashboard('figuresStale', { status: 'connected' });
  expect(screen.getByText('The figures from Google Ads have not arrived yet.')).toBeVisible();
  await press('Review');
  expect(screen.getByText(/will fill in the missing days/)).toBeVisible();
});

test.each([
  ['connectionExpired', { status: 'expired', fault: 'consent_in_testing' }, /Testing/],
  ['accountProblem', { status: 'error', fault: 'eu_declaration_missing' }, /EU political ads/],
])('the Dashboard names the cause of %s', async (trouble, connection, cause) => {
  await openDashboard(trouble, connection);
  expect(screen.getByText(cause)).toBeVisible();
});
