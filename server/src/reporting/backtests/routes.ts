import { handle } from '../../accounts/handler';
import { rehearse } from './rehearsal';

export const backtestHandlers = [
  handle('rehearse', (deps, { user, domain, body }) => {
    const { fraudThreshold = domain.fraudThreshold, rules = domain.rules } = body;
    return rehearse(deps, user, domain, { fraudThreshold, rules });
  }),
];
