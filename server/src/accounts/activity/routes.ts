import { parseBlockValue, type ActivityEntry } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { literal, Op, type WhereOptions } from 'sequelize';
import type { Bind } from '../../core/db/sql';
import { pageByCreation } from '../../core/http/paging';
import { handle } from '../handler';
import { activityEntries, type ActivityRow } from './model';

// The ranges around a network and those inside it are asked for apart, so that a plain index answers both.
const IS_ABOUT = literal(`id = any(array(
  select entry_id from activity_subjects where domain_id = $domainId and value = any($values::text[])
  union all
  select entry_id from activity_subjects
   where domain_id = $domainId and network = any(array(
     select set_masklen(asked, bits) from unnest($networks::cidr[]) asked, generate_series(0, masklen(asked)) bits))
  union all
  select entry_id from unnest($networks::cidr[]) asked, lateral (
    select entry_id from activity_subjects
     where domain_id = $domainId and network between asked and host(broadcast(asked))::inet offset 0) inside))`);

/** Who else gets the domain's data. */
const IS_SHARING = { action: { [Op.regexp]: '^(member|invitation|key|webhook|recipient)[.]' } };
/** A pick from a list that holds other clients' names. One made by mistake would show such a name for months. */
const IS_PICK = [
  { action: 'connection.accountChosen' },
  {
    action: 'setting.changed',
    target: ['googleCampaigns', 'metaCampaigns', 'metaPages', 'metaPixel', 'conversionAction'],
  },
];
/** A viewer is often an agency's client. */
const FOR_VIEWERS = { [Op.not]: { [Op.or]: [IS_SHARING, ...IS_PICK] } };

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
  const conditions = [{ domainId: domain.id }, condition, domain.role === 'viewer' ? FOR_VIEWERS : {}];
  const page = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
    activityEntries(db).findAll({
      where: { [Op.and]: [...conditions, after] },
      bind,
      ...slice,
      raw: true,
    }),
  );
  return { ...page, items: page.items.map(present) };
});
