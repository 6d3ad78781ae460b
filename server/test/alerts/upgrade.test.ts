import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { withMaintenanceConnection } from '../../src/core/db/connect';
import { createReleasedDatabase, released, restoreAdAccounts } from '../db/released-database';
import { useStack } from '../support/use-stack';

const database = await createReleasedDatabase();
await withMaintenanceConnection(database.url, (db) =>
  db.query(`
    delete from notifications;
    update connections set status = 'expired' where platform = 'meta';
    insert into notifications (id, user_id, domain_id, kind, target_id, count, details, read, created_at)
    select gen_random_uuid(), user_id, domain_id, 'connectionExpired', connections.id, 1,
           jsonb_build_object('hostname', hostname, 'platform', platform), true, connected_at
      from connections join domains on domains.id = domain_id where hostname = 'outfitter.example'`),
);
const stack = await useStack({ now: released.now, database, settings: { SECRET_KEY: released.secretKey } });
restoreAdAccounts(stack);

test('trouble from before the upgrade is mailed if it has not been mended', async () => {
  await stack.runJob('queueAlertMails');
  await stack.runDueJobs();
  const alerts = stack.mail.mails.filter(({ text }) => text.includes('/alert?'));
  expect(map(alerts, 'subject')).toEqual(['Reconnect Meta Ads: outfitter.example']);
});
