import { Type, type Static } from 'typebox';
import { TROUBLES } from '../rules/health';

export const DomainHealth = Type.Object({
  health: Type.Enum(['trouble', 'attention', 'good'], {
    description:
      '`good` means that hits arrive, auto-block is on, a new block would reach Google, and nothing is amiss',
  }),
  troubles: Type.Array(Type.Enum(TROUBLES), { description: 'Worst first' }),
});
export type DomainHealth = Static<typeof DomainHealth>;
