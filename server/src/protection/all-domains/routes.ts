import { updateDomain } from '../../accounts/domains/update';
import { handle } from '../../accounts/handler';
import { invalidField } from '../../core/http/problem';
import { isProxy } from '../blocks/add-manual';
import { changeDefaults, readDefaults, withEntry, withoutEntry } from './defaults';
import { changeEachDomain } from './each-domain';
import { addressOf, LISTS, readEntry } from './lists';

export const allDomainsHandlers = [
  handle('addToAllDomains', (deps, call) => {
    const entry = readEntry(call.body);
    return changeEachDomain(deps, call, {
      onDomain: (target) => LISTS[entry.list].add(deps, target, entry),
      onDefaults: (saved) => withEntry(saved, entry),
    });
  }),

  handle('removeFromAllDomains', (deps, call) => {
    const entry = readEntry(call.body);
    return changeEachDomain(deps, call, {
      onDomain: (target) => LISTS[entry.list].remove(deps, target, entry.value),
      onDefaults: (saved) => withoutEntry(saved, entry),
    });
  }),

  handle('setRulesOnAllDomains', (deps, { body: { domainId, ...settings }, ...call }) =>
    changeEachDomain(deps, call, {
      onDomain: async (target) => ({
        result: (await updateDomain(deps, target, settings)) ? 'changed' : 'already_there',
      }),
      onDefaults: () => settings,
    }),
  ),

  handle('getDefaults', ({ db }, { user }) => readDefaults(db, user.id)),

  handle('updateDefaults', async (deps, { user, body }) => (await changeDefaults(deps, user.id, () => body)).defaults),

  handle('addDefaultEntry', async (deps, { user, body }) => {
    const entry = readEntry(body);
    if (entry.list === 'blocks' && isProxy(deps, addressOf(entry.value)))
      throw invalidField('value', 'private_address');
    return (await changeDefaults(deps, user.id, (saved) => withEntry(saved, entry))).defaults;
  }),

  handle('removeDefaultEntry', async (deps, { user, body }) => {
    const entry = readEntry(body);
    return (await changeDefaults(deps, user.id, (saved) => withoutEntry(saved, entry))).defaults;
  }),
];
