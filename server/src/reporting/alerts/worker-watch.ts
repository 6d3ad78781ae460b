import { map } from 'lodash-es';
import { domains } from '../../accounts/domains/model';
import { MINUTE } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { RateLimit } from '../../core/http/rate-limit';
import { isAnyWorkerAlive } from '../../core/jobs/heartbeat';
import type { Service } from '../../core/module';
import { repeat } from '../../core/repeat';
import { blocks } from '../../protection/blocks/model';
import { followAlerts } from './episodes';
import { lastingTrouble } from './lasting-trouble';
import { listUsersWaiting, sendAlertMail } from './mail/jobs';

const PAUSE = 5 * MINUTE;
/** Of several API processes, one does the work. */
const turns = new RateLimit('worker-watch', 1, PAUSE - MINUTE);

/** A dead worker cannot report itself, so this raises the alert and sends the mail without a job. */
export async function reportDeadWorker(deps: Dependencies): Promise<void> {
  const { db, log } = deps;
  const where = { syncState: 'pending', syncReason: null };
  const id = map(await blocks(db).findAll({ attributes: ['domainId'], where, group: 'domainId' }), 'domainId');
  for (const domain of await domains(db).findAll({ where: { id, deletingSince: null }, raw: true })) {
    await followAlerts(deps, domain, [lastingTrouble('workerDown')]);
  }
  for (const userId of await listUsersWaiting(deps)) {
    await sendAlertMail.run(deps, { userId }).catch((err: unknown) => log.warn({ err }, 'an alert was not mailed'));
  }
}

export const workerWatch: Service = {
  roles: ['api'],
  start(deps) {
    // The first look comes while a worker may still be starting.
    let wasDown = false;
    return repeat(deps.log, 'the watch on the worker', PAUSE, async () => {
      const isDown = !(await isAnyWorkerAlive(deps.db));
      const isStillDown = wasDown && isDown;
      wasDown = isDown;
      if (isStillDown && (await turns.trySpend(deps, 'all'))) await reportDeadWorker(deps);
    });
  },
};
