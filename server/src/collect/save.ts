import type { Transaction } from 'sequelize';
import { send } from '../db/sql';
import { writeRows, type Table, type Write } from '../db/table';
import type { Parts } from '../parts';
import { queueChanges } from '../totals/changes';
import { sessionsTable, viewsTable, visitorsTable, type SessionRow } from '../visitors/model';
import { placesTable, unstoredPlaces, type PlaceRow } from '../visitors/places';
import { tally } from '../visitors/tally';
import { isForwardingId } from './identify';
import type { Traffic } from './load';
import type { Change } from './rows';

function writesOf<Row>(
  table: Table<Row>,
  changes: Change<Row>[],
  isNew = ({ before }: Change<Row>) => !before,
): Write[] {
  const rows = changes.map(({ after }) => after);
  return table.save(rows, (_, index) => isNew(changes[index] as Change<Row>));
}

function tallyVisitors({ visitors }: Traffic, sessions: Change<SessionRow>[]): void {
  const count = (session: SessionRow | null, sign: 1 | -1): void => {
    const visitor = session && visitors.get(session.domainId, session.visitorId);
    if (visitor) tally(visitor, session, sign);
  };
  for (const { before, after } of sessions) {
    count(before, -1);
    count(after, 1);
  }
}

/** Writes a whole batch in one statement, and gives the places that were part of it. */
export async function saveTraffic(parts: Parts, traffic: Traffic, transaction: Transaction): Promise<PlaceRow[]> {
  const sessions = traffic.sessions.changes();
  tallyVisitors(traffic, sessions);
  const visitors = traffic.visitors.changes();
  const newcomers = visitors.filter(({ before }) => !before).map(({ after }) => after);
  const places = unstoredPlaces(parts, newcomers);
  const writes = [
    // A forwarding view is written without having been loaded.
    ...writesOf(viewsTable, traffic.views.changes(), ({ before, after }) => !before && !isForwardingId(after.id)),
    ...writesOf(sessionsTable, sessions),
    ...writesOf(visitorsTable, visitors),
    placesTable.insertMissing(places),
    queueChanges(parts, sessions),
  ];
  await writeRows(parts.db, writes, transaction);

  // A returning visitor who consents leaves an anonymous twin behind, without a session.
  for (const { after: visitor } of visitors) {
    if (visitor.sessionCount > 0 || visitor.recentSessions.length > 0) continue;
    const { domainId, id } = visitor;
    await send(
      parts.db,
      'delete from visitors where domain_id = $domainId and id = $id',
      { domainId, id },
      transaction,
    );
  }
  return places;
}
