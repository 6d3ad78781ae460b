import type { Sequelize, Transaction } from 'sequelize';
import { execute, type Bind } from '../db/sql';
import {
  sessionsTable,
  viewsTable,
  visitorsTable,
  type SessionRow,
  type ViewRow,
  type VisitorRow,
} from '../visitors/model';
import { placesTable, type PlaceRow } from '../visitors/places';
import type { Table } from '../visitors/table';
import type { Change } from './rows';

export interface TrafficChanges {
  views: Change<ViewRow>[];
  sessions: Change<SessionRow>[];
  visitors: Change<VisitorRow>[];
  places: PlaceRow[];
}

/** Writes a whole batch in one statement. */
export async function saveTraffic(db: Sequelize, changes: TrafficChanges, transaction: Transaction): Promise<void> {
  const writes: string[] = [];
  const bind: Bind = {};
  function write(table: Table, rows: object[], statement: (parameter: string) => string): void {
    if (rows.length === 0) return;
    const name = `rows${writes.length}`;
    bind[name] = table.toJson(rows);
    writes.push(`${name} as (${statement(name)})`);
  }
  function writeTable(table: Table, changed: Change<object>[]): void {
    const [added, stored]: [object[], object[]] = [[], []];
    for (const { before, after } of changed) (before ? stored : added).push(after);
    write(table, added, table.insert);
    write(table, stored, table.overwrite);
  }

  // A forwarding view is written without having been loaded.
  const views = changes.views.map(({ after }) => after);
  write(viewsTable, views, viewsTable.overwrite);
  writeTable(sessionsTable, changes.sessions);
  writeTable(visitorsTable, changes.visitors);
  write(placesTable, changes.places, (name) => `${placesTable.insert(name)} on conflict do nothing`);
  if (writes.length > 0) await execute(db, `with ${writes.join()} select`, bind, transaction);

  // A returning visitor who consents leaves an anonymous twin behind, without a session.
  for (const { after: visitor } of changes.visitors) {
    if (visitor.sessionCount > 0 || visitor.recentSessions.length > 0) continue;
    const { domainId, id } = visitor;
    await execute(db, 'delete from visitors where domain_id = $domainId and id = $id', { domainId, id }, transaction);
  }
}
