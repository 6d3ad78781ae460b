import type { PushStatus } from '@clickweir/contract';
import { MINUTE, SECOND, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { RateLimit } from '../../core/http/rate-limit';
import { enqueue } from '../../core/jobs/job';
import { handle } from '../handler';
import { signIns, thisSignIn } from '../users/sign-ins';
import { countUnread } from './model';
import { checkPushReceipts, pushTo } from './push';
import { PushUnavailable } from './push-client';
import { refusals } from './push-records';
import { notificationTexts } from './texts';

const TEST_RECEIPT_AFTER = 15 * SECOND;
const testPushes = new RateLimit('test-push', 10, 10 * MINUTE);

async function readPushStatus({ db }: Dependencies, tokenHash: string): Promise<PushStatus> {
  const [signIn, refusal] = await Promise.all([
    signIns(db).findByPk(tokenHash),
    refusals(db).findByPk(tokenHash, { attributes: ['code', 'message'], raw: true }),
  ]);
  return { registered: !!signIn?.pushToken, refusal };
}

export const pushHandlers = [
  handle('getPushStatus', (deps, { request }) => readPushStatus(deps, thisSignIn(request).tokenHash)),

  handle('registerPushToken', ({ db }, { body: { pushToken }, request }) =>
    db.transaction(async (transaction) => {
      // A phone belongs to whoever signed in on it last.
      await signIns(db).update({ pushToken: null }, { where: { pushToken }, transaction });
      await signIns(db).update({ pushToken }, { where: thisSignIn(request), transaction });
    }),
  ),

  handle('removePushToken', async ({ db }, { request }) => {
    await signIns(db).update({ pushToken: null }, { where: thisSignIn(request) });
    await refusals(db).destroy({ where: thisSignIn(request) });
  }),

  handle('sendTestPush', async (deps, { user, request }) => {
    const { db, clock } = deps;
    const { tokenHash } = thisSignIn(request);
    const pushToken = (await signIns(db).findByPk(tokenHash))?.pushToken;
    if (!pushToken) return readPushStatus(deps, tokenHash);
    await testPushes.spend(deps, user.id);
    await refusals(db).destroy({ where: { tokenHash } });

    const [title, body] = notificationTexts[user.locale].testPush;
    try {
      await pushTo(deps, { tokenHash, pushToken }, { title, body, badge: await countUnread(db, user.id) });
      await enqueue(deps, checkPushReceipts, {}, { key: user.id, runAt: shift(clock.now(), TEST_RECEIPT_AFTER) });
    } catch (error) {
      if (!(error instanceof PushUnavailable)) throw error;
      await refusals(db).upsert({ tokenHash, code: 'Unavailable', message: error.message });
    }
    return readPushStatus(deps, tokenHash);
  }),
];
