import type { Sequelize } from 'sequelize';
import type { Clock } from './clock';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** Everything through which the server touches the world. Modules take these, and reach for nothing global. */
export interface Dependencies {
  settings: Settings;
  db: Sequelize;
  clock: Clock;
  log: Log;
  secrets: Secrets;
  mailer: Mailer;
  handedIn: Map<object, unknown>;
}

/** Gives one server's value of a dependency that `modules.ts` hands in. */
export interface Declared<Value> {
  (deps: Dependencies): Value;
  handIn(deps: Dependencies, value: Value): void;
}

/** For what the core does not know of: a service's client, or an interface that a higher floor implements. */
export function declareDependency<Value>(name: string): Declared<Value> {
  function valueOf({ handedIn }: Dependencies): Value {
    if (!handedIn.has(valueOf)) throw new Error(`Nothing was handed in for ${name}.`);
    return handedIn.get(valueOf) as Value;
  }
  return Object.assign(valueOf, {
    handIn: (deps: Dependencies, value: Value) => void deps.handedIn.set(valueOf, value),
  });
}

/** One value for each running server, such as a cache, made on first use. */
export function perServer<Value>(create: (deps: Dependencies) => Value): (deps: Dependencies) => Value {
  const values = new WeakMap<Dependencies, Value>();
  return (deps) => {
    const value = values.get(deps) ?? create(deps);
    values.set(deps, value);
    return value;
  };
}
