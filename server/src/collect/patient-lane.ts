import { setTimeout as sleep } from 'node:timers/promises';
import { partition } from 'lodash-es';
import { MAX_BATCH } from './batch';
import { Lane, LONGEST_REST } from './lane';

/** Hits of a locked domain wait for it here, so that they hold up no other domain's. */
export class PatientLane extends Lane {
  protected readonly whenBusy = 'wait';

  protected async step(): Promise<void> {
    await this.write(this.queue.take(MAX_BATCH));
    // The lock that these hits met may have been this lane's own, and a busy domain would otherwise never leave it.
    const [staying, leaving] = partition(this.queue.take(MAX_BATCH), ({ detours }) => detours > 1);
    for (const waiting of staying) this.add(waiting);
    for (const waiting of leaving) this.toOtherLane(waiting);
    // The other lane must get to the lock first.
    if (leaving.length > 0) await sleep(LONGEST_REST);
  }
}
