import type { BlockValue, ImportResult } from '@clickweir/contract';
import { map, partition, truncate } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { col } from 'sequelize';
import { handle } from '../../../accounts/handler';
import type { Dependencies } from '../../../core/dependencies';
import { blocksMadeBy, planManualBlocks, saveManualBlocks, type Outcome } from '../add-manual';
import { changeBlocks, findLiveBlocks, recordDone, type LockedDomain } from '../change-blocks';
import { flatMapInTurns } from '../in-turns';
import { allowlistEntries, blocks } from '../model';
import { countWaiting } from '../request-sync';
import { startRemoval } from '../unblock';
import { ValueIndex } from '../value-index';
import { rangeWithout } from '../values';
import { readList, type Listed } from './read-list';

/** Replaces each range that holds allowed addresses with the rest of it, and reports those addresses. */
async function leaveOutAllowed({ db }: Dependencies, domainId: string, list: Listed[]): Promise<Listed[]> {
  const allowed = new ValueIndex(await allowlistEntries(db).findAll({ where: { domainId }, raw: true }));
  const split = new Set<string>();
  return flatMapInTurns(list, (listed): Listed[] => {
    const { line, found: range } = listed;
    if (typeof range === 'string' || range.kind !== 'range') return [listed];
    const holes = map(allowed.inside(range), 'value');
    if (holes.length === 0) return [listed];
    if (split.has(range.value)) return [{ ...listed, found: 'duplicate' }];
    split.add(range.value);
    return [
      ...holes.map((text) => ({ line, text, found: 'allowlisted' as const })),
      ...rangeWithout(range.value, ...holes).map((found) => ({ ...listed, found })),
    ];
  });
}

/** By value. The first line that lists a value is the one that blocks it. */
function notesIn(list: Listed[]): Map<string, string> {
  const noted = list.flatMap(({ found, note }) =>
    note && typeof found !== 'string' ? [[found.value, note] as const] : [],
  );
  return new Map(noted.reverse());
}

async function reportOn(list: Listed[], outcomes: Outcome[]): Promise<Omit<ImportResult, 'importId' | 'waiting'>> {
  const nextOutcomes = outcomes.values();
  const skipped = await flatMapInTurns(list, ({ line, text, found }): ImportResult['skipped'] => {
    const code = typeof found === 'string' ? found : nextOutcomes.next().value?.result;
    if (!code || code === 'added' || code === 'madePermanent') return [];
    if (typeof found !== 'string') return [{ line, code, text: found.value }];
    return [{ line, code, text: truncate(text.replaceAll('\t', ' '), { length: 60, omission: '…' }) }];
  });
  const values = map(blocksMadeBy(outcomes), 'value');
  const madePermanent = outcomes.filter(({ result }) => result === 'madePermanent').length;
  return { added: values.length, madePermanent, values, skipped };
}

export const importHandlers = [
  handle('importBlocks', async (deps, { actor, domain, query, body }) => {
    const list = await leaveOutAllowed(deps, domain.id, await readList(body, query));
    const values = map(list, 'found').filter((found): found is BlockValue => typeof found !== 'string');
    const notes = notesIn(list);
    const importId = query.dryRun ? null : randomUUID();

    async function addValues(locked?: LockedDomain): Promise<{ outcomes: Outcome[]; waiting: number }> {
      const outcomes = await planManualBlocks(deps, locked ?? { domain }, values, { adoptAuto: true, importId });
      for (const block of blocksMadeBy(outcomes)) block.note ??= notes.get(block.value) ?? null;
      const waiting = await countWaiting(deps, domain.id, blocksMadeBy(outcomes), locked?.transaction);
      if (locked) await saveManualBlocks(deps, locked, outcomes);
      return { outcomes, waiting };
    }
    const { outcomes, waiting } = await (query.dryRun ? addValues() : changeBlocks(deps, { actor, domain }, addValues));
    const report = await reportOn(list, outcomes);
    return { ...report, importId: report.added > 0 ? importId : null, waiting };
  }),

  handle('undoImport', (deps, { actor, domain, body: { importId } }) =>
    changeBlocks(deps, { actor, domain }, async (locked) => {
      const [wereAuto, added] = partition(await findLiveBlocks(deps, locked, { importId }), 'autoExpiresAt');
      await blocks(deps.db).update(
        { source: 'auto', expiresAt: col('auto_expires_at'), importId: null, autoExpiresAt: null },
        { where: { domainId: domain.id, id: map(wereAuto, 'id') }, transaction: locked.transaction },
      );
      await startRemoval(deps, locked, added);
      await recordDone(deps, locked, 'block.importUndone', [...added, ...wereAuto]);
      return { removing: added.length };
    }),
  ),
];
