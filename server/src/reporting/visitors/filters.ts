import type { Sequelize } from 'sequelize';
import { select, type Bind } from '../../core/db/sql';
import { ACTIVE_BLOCKS, COVERED_BY_BLOCK, IS_BLOCKED } from '../../protection/traffic/coverage';
import { PLACE_KINDS } from '../../protection/traffic/places';
import { addressSpans } from './address-spans';
import type { Order } from './orders';

/** Something that narrows the list of visitors and that the order's index cannot answer. */
export interface Filter {
  condition: string;
  /** A query for at least the first page of matches that also meet `others`, through indexes of their own. */
  lookUp(order: Order, others: string): string;
  /** Common matches can make that query slow, so this many looks at the order's first visitors come before it. */
  glances: 1 | 2;
}

const FEW_PLACES = 50;
const FEW_VISITORS = 300;

export const firstPage = ({ keys, rows, orderBy }: Order, condition: string): string =>
  `(select ${keys} ${rows} and ${condition} ${orderBy} limit $limit)`;

/** The same for a `costly` test: sorting comes first, so that testing stops once the page is full, or after `most`. */
export const firstPageThatPasses = (
  { keys, rows, orderBy }: Order,
  condition: string,
  costly: string,
  most: number | 'all' = 'all',
): string =>
  `(select ${keys} from (select * ${rows} and ${condition} ${orderBy} limit ${most} offset 0) visitors
     where ${costly} ${orderBy} limit $limit)`;

/**
 * A blocked visitor has either met a block, or was last seen before it was made. So once the first kind fills a page
 * by time, only the blocks made since then can add to it. The hour allows for hits in flight, and for clocks that differ.
 */
export function blockedOnes(glance: number, isFirstPage: boolean): Filter {
  const since = ({ isByTime }: Order): string =>
    `select case when ${isByTime} and count(*) = $limit then min(last_seen) - interval '1 hour' else '-infinity' end from met`;
  return {
    condition: IS_BLOCKED,
    glances: isFirstPage ? 1 : 2,
    lookUp: (order, others) =>
      [
        `with met as ${firstPageThatPasses(order, 'met_block', `(${IS_BLOCKED}) and ${others}`, glance)} select * from met`,
        // "offset 0" keeps the planner starting from the blocks.
        ...COVERED_BY_BLOCK.map(
          ([kind, covered]) => `select found.*
            from (select value, network ${ACTIVE_BLOCKS} and ${kind} and created_at > (${since(order)})) block,
                 lateral (select ${order.keys} ${order.rows} and ${covered} and ${others} offset 0) found`,
        ),
      ].join(' union '),
  };
}

const dayOf = (time: string): string => `timezone('UTC', ${time})::date`;

/** The indexes by ISP and by city keep the order of time only to the day. */
function byDayFirst(order: Order): Order {
  if (!order.isByTime) return order;
  const rows = `${order.rows} and ${dayOf('last_seen')} <= ${dayOf('$at::timestamptz')}`;
  return { ...order, rows, orderBy: `order by ${dayOf('last_seen')} desc, last_seen desc, id desc` };
}

const placesNamed = (kind: string): string =>
  `from visitor_places where domain_id = $domainId and kind = '${kind}' and strpos(folded, $text) > 0`;

export interface Search extends Filter {
  bind: Bind;
  /** Every match, when there are only a few. */
  fewIds?: string[];
}

const firstBy = (column: string, condition: string): string =>
  `(select id from visitors where domain_id = $domainId and ${condition} order by ${column} limit ${FEW_VISITORS})`;

async function findFew(db: Sequelize, lookUps: string[], bind: Bind): Promise<string[] | undefined> {
  if (lookUps.length === 0) return [];
  const found = await select<{ id: string }>(
    db,
    `select id from (${lookUps.join(' union all ')}) matches limit ${FEW_VISITORS}`,
    bind,
  );
  return found.length < FEW_VISITORS ? found.map(({ id }) => id) : undefined;
}

/** Visitors whose address, device, ISP or city matches a folded text. */
export async function searchFor(
  db: Sequelize,
  { domainId, text, amongBlocked }: { domainId: string; text: string; amongBlocked: boolean },
): Promise<Search> {
  const bind: Bind = { domainId, text };
  const addresses = addressSpans(text).map(([first, last], index) => {
    Object.assign(bind, { [`first${index}`]: first, [`last${index}`]: last });
    return `ip between $first${index}::inet and $last${index}::inet`;
  });
  const devices = /^[0-9a-f]{6,16}$/.test(text) ? ["device_fingerprint between $text and $text || 'g'"] : [];
  const exact = [...addresses, ...devices];

  // Going through a domain's places takes longer than all the rest, so a short list of them is made only once.
  async function placesOf(kind: string): Promise<{ kind: string; names: string; areFew: boolean }> {
    const sql = `select (array_agg(name))[:${FEW_PLACES + 1}] as names ${placesNamed(kind)}`;
    const some = (await select<{ names: string[] | null }>(db, sql, bind))[0]?.names ?? [];
    const areFew = some.length <= FEW_PLACES;
    bind[kind] = some;
    return {
      kind,
      areFew,
      names: areFew ? `(select unnest($${kind}::text[]) as name)` : `(select name ${placesNamed(kind)})`,
    };
  }
  const places = addresses.length > 0 && /[.:]/.test(text) ? [] : await Promise.all(PLACE_KINDS.map(placesOf));
  const arePlacesFew = places.every(({ areFew }) => areFew);
  const indexed = [
    ...addresses.map((condition) => firstBy('ip', condition)),
    ...devices.map((condition) => firstBy('device_fingerprint', condition)),
    ...places.map(
      ({ kind, names }) =>
        `select id from ${names} place, lateral ${firstBy(dayOf('last_seen'), `${kind} = place.name`)} found`,
    ),
  ];

  return {
    bind,
    fewIds: arePlacesFew ? await findFew(db, indexed, bind) : undefined,
    condition: [...exact, ...places.map(({ kind, names }) => `${kind} in ${names}`)].join(' or '),
    glances: !amongBlocked && addresses.length === 0 && arePlacesFew ? 1 : 2,
    lookUp: (order, others) =>
      [
        ...exact.map((condition) =>
          amongBlocked ? firstPageThatPasses(order, condition, others) : firstPage(order, `${condition} and ${others}`),
        ),
        ...places.map(
          ({ kind, names }) =>
            `select found.* from ${names} place, lateral ${firstPage(byDayFirst(order), `${kind} = place.name and ${others}`)} found`,
        ),
      ].join(' union '),
  };
}
