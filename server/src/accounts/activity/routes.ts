import { parseBlockValue, type ActivityEntry } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { literal, Op, type WhereOptions } from 'sequelize';
import type { Bind } from '../../core/db/sql';
import { pageByCreation } from '../../core/http/paging';
import { handle } from '../handler';
import { activityEntries, type ActivityRow } from './model';

// No range is wider than a /24 or a /64, so all that overlaps a network lies in one short stretch of the index.
const IS_ABOUT = literal(`id = any(array(
  select entry_id from activity_subjects where domain_id = $domainId and value = any($values::text[])
  union all
  select entry_id
    from unnest($networks::cidr[]) asked,
         set_masklen(asked, case when family(asked) = 4 then 24 else 64 end) widest,
         lateral (select entry_id from activity_subjects
                   where domain_id = $domainId and network between widest and host(broadcast(widest))::inet
                     and network && asked offset 0) overlapping))`);

function about(domainId: string, typed: string): { condition: WhereOptions; bind: Bind } {
  const values = typed.split(',').map((value) => value.trim().toLowerCase());
  const networks = values
    .map((value) => parseBlockValue('ip', value))
    .flatMap((parsed) => ('value' in parsed ? parsed.value : []));
  return { condition: IS_ABOUT, bind: { domainId, values, networks } };
}

function present(row: ActivityRow): ActivityEntry {
  const { before = null, after = null } = row.change ?? {};
  const shown = pick(row, 'id', 'actor', 'actorKind', 'action', 'target', 'count');
  return { ...shown, at: row.createdAt.toISOString(), before, after };
}

export const activityHandler = handle('listActivity', async ({ db }, { domain, query }) => {
  const { condition = {}, bind } = query.about ? about(domain.id, query.about) : {};
  const page = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
    activityEntries(db).findAll({
      where: { [Op.and]: [{ domainId: domain.id }, after, condition] },
      bind,
      ...slice,
      raw: true,
    }),
  );
  return { ...page, items: page.items.map(present) };
});
