import { HOUR, MINUTE } from '../../core/clock';
import type { Alert } from './alert';

/** For a trouble that the domain's health shows and that nothing else announces. One that passes at once is no news. */
export function lastingTrouble(kind: Alert['kind']): Alert {
  return {
    kind,
    patience: 4 * MINUTE,
    calm: 6 * HOUR,
    check: (_deps, _domain, troubles) => Promise.resolve(troubles.includes(kind) ? {} : null),
  };
}
