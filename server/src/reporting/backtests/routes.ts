import { handle } from '../../accounts/handler';
import { rehearse } from './rehearsal';

export const scoringHandlers = [
  handle('rehearse', (parts, { user, domain, body }) => {
    const { fraudThreshold = domain.fraudThreshold, rules = domain.rules } = body;
    return rehearse(parts, user, domain, { fraudThreshold, rules });
  }),
];
