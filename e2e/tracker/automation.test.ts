import { AUTOMATED } from '../../bench/browsers/automated';
import { adAddress, startUnvisitedSite } from '../../bench/browsers/click';
import { homeEnvironment } from '../../bench/browsers/setup';
import { sessionsOf, test } from './fixtures';

for (const setup of AUTOMATED.filter(({ needs }) => needs.length === 0)) {
  test(`${setup.name} is fake on its first click from a home address`, async ({ stack }) => {
    const site = await startUnvisitedSite(stack.url, await stack.addUser());
    site.page('/', site.snippet());
    const close = await setup.visit(adAddress(site), homeEnvironment());
    try {
      await sessionsOf(site).toMatchObject([{ adClick: true, fake: true }]);
    } finally {
      await close();
      await site.stop();
    }
  });
}
