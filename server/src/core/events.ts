import type { Transaction } from 'sequelize';
import { declareDependency, type Dependencies } from './dependencies';

type Listener<Payload> = (deps: Dependencies, payload: Payload, transaction: Transaction) => Promise<unknown>;

/** A module lists its subscriptions beside its routes and jobs. */
export interface Subscription {
  event: object;
  listener: Listener<never>;
}

export const subscriptionsOf = declareDependency<Subscription[]>('the subscriptions');

/** News from a lower floor for higher ones. Listeners run in the publisher's transaction, so a failure undoes both. */
export interface Event<Payload> {
  publish(deps: Dependencies, payload: Payload, transaction: Transaction): Promise<void>;
  subscribe(listener: Listener<Payload>): Subscription;
}

export function defineEvent<Payload>(): Event<Payload> {
  const event: Event<Payload> = {
    async publish(deps, payload, transaction) {
      for (const subscription of subscriptionsOf(deps)) {
        if (subscription.event === event) await subscription.listener(deps, payload as never, transaction);
      }
    },
    subscribe: (listener) => ({ event, listener }),
  };
  return event;
}
