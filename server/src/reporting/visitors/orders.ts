import { Id, type VisitorSort } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { NIL } from 'uuid';
import { CursorTime, readCursor } from '../../core/http/paging';

const MOST_CLICKS = 2 ** 31 - 1;

export const TimePosition = Type.Object({ at: CursorTime, id: Id }, { additionalProperties: false });
const ClicksPosition = Type.Object({
  ...TimePosition.properties,
  adClicks: Type.Integer({ minimum: 0, maximum: MOST_CLICKS }),
});
export const START = { at: 'infinity', id: NIL };

/** The visitors past a position, in an order that one index keeps, as parts of a query. */
export interface Order {
  position: Static<typeof TimePosition> & { adClicks?: number };
  isByTime: boolean;
  keys: string;
  /** A `from … where …`. */
  rows: string;
  orderBy: string;
}

const byTime = (position: Order['position'], condition = 'true'): Order => ({
  position,
  isByTime: true,
  keys: 'last_seen, id',
  rows: `from visitors where domain_id = $domainId and ${condition} and (last_seen, id) < ($at::timestamptz, $id::uuid)`,
  orderBy: 'order by last_seen desc, id desc',
});

const repeatClickers = (position: Order['position']): Order => ({
  position,
  isByTime: false,
  keys: 'ad_clicks, last_seen, id',
  rows: `from visitors where domain_id = $domainId and ad_clicks > 1
    and (ad_clicks, last_seen, id) < ($adClicks::integer, $at::timestamptz, $id::uuid)`,
  orderBy: 'order by ad_clicks desc, last_seen desc, id desc',
});

/** The list past the cursor is these, one after the other. Only those who clicked twice are indexed by their clicks. */
export function ordersOf(sort: VisitorSort, cursor?: string): Order[] {
  if (sort === 'lastSeen') return [byTime(readCursor(TimePosition, cursor) ?? START)];
  const { at, id, adClicks } = readCursor(ClicksPosition, cursor) ?? { ...START, adClicks: MOST_CLICKS };
  const others = [1, 0]
    .filter((clicks) => clicks <= adClicks)
    .map((clicks) => byTime(clicks === adClicks ? { at, id } : START, `ad_clicks = ${clicks}`));
  return adClicks > 1 ? [repeatClickers({ at, id, adClicks }), ...others] : others;
}
