import { isReasonCode, type Reason } from '@clickweir/contract';
import { groupBy, isEqual, isNull, map, omitBy, pick, sumBy, unionBy } from 'lodash-es';
import type { DomainRow } from '../../../accounts/domains/model';
import type { Store } from '../../../core/db/store';
import type { Dependencies } from '../../../core/dependencies';
import { scoreLead } from '../../leads/score/score-lead';
import { balance } from '../../scoring/score';
import type { SessionWithClick } from '../../traffic/clicks';
import { conversions, conversionsStored, type ConversionRow } from '../../traffic/conversions';
import { Rows } from '../rows';
import { Contacts } from './contacts';
import type { Report } from './report';

/** What speaks for the visit only offsets what speaks against the visit, so reading the site excuses no junk. */
function rescore(row: ConversionRow, ofVisit: Reason[]): void {
  const ofAnswers = row.answerReasons.map((found) => ({ ...found, params: {} }));
  row.reasons = balance([...balance(ofVisit.filter(({ code }) => code !== 'junk_answers')), ...ofAnswers]);
  row.fraudScore = sumBy(row.reasons, 'points');
}

/** The site's server may correct anything. A page may only add the answers that it held back until consent. */
function amend(stored: ConversionRow, row: ConversionRow): void {
  const isTrusted = row.source === 'server';
  const wasHeldBack = stored.answers.length === 0 && stored.sessionId === row.sessionId;
  if (row.answers.length > 0 && (isTrusted || wasHeldBack))
    Object.assign(stored, pick(row, 'answers', 'answerReasons', 'nameKey', 'emailKey', 'phoneKey'));
  if (isTrusted) Object.assign(stored, omitBy(pick(row, 'valueMicros', 'currency', 'sessionId'), isNull));
  stored.sessionId ??= row.sessionId;
}

/** The conversions that one transaction takes in, under their domains' locks. */
export class ConversionBatch {
  private constructor(
    private readonly rows: Rows<ConversionRow>,
    private readonly contacts: Contacts,
  ) {}

  /** Without reports it asks the database nothing. */
  static async load({ db }: Dependencies, store: Store, reports: Report[]): Promise<ConversionBatch> {
    const reported = map(reports, 'row');
    const keys = reported.map(({ domainId, id }) => ({ domainId, id }));
    const stored = await store.find(conversions, keys);
    return new ConversionBatch(new Rows(stored), await Contacts.load(db, reported, store.transaction));
  }

  storedAs({ row }: Report): ConversionRow | undefined {
    return this.rows.get(row.domainId, row.id);
  }

  /** The score of its answers, if it has any. */
  judgeAnswers({ row, countries }: Report): number | undefined {
    if (row.answers.length === 0) return undefined;
    const { fraudScore, reasons } = scoreLead({
      answers: row.answers,
      countries,
      history: this.contacts.historyOf(row),
    });
    row.answerReasons = reasons;
    return fraudScore;
  }

  /** Adds the report, or merges it into the conversion that it repeats. The row has its score once it is saved. */
  take(report: Report, sessionId: string | null): ConversionRow {
    const row = { ...report.row, sessionId };
    const stored = this.storedAs(report);
    if (stored) amend(stored, row);
    this.contacts.add(stored ?? row);
    return stored ?? this.rows.add(row);
  }

  /** Also lets stored conversions follow their visit's score, until the user labels one of them. */
  async save(
    deps: Dependencies,
    store: Store,
    domains: Iterable<DomainRow>,
    sessions: Rows<SessionWithClick>,
  ): Promise<void> {
    const rescoredVisits = sessions
      .changes(({ converted, evidence }) => converted && !evidence.conversion?.label)
      .filter(({ before, after }) => before?.converted && !isEqual(before.reasons, after.reasons))
      .map(({ after }) => ({ domainId: after.domainId, sessionId: after.id }));
    const changes = this.rows.changes();
    const following = await store.find(conversions, rescoredVisits);
    const rows = unionBy(map(changes, 'after'), following, ({ domainId, id }) => domainId + id);
    for (const row of rows) {
      const session = sessions.get(row.domainId, row.sessionId);
      rescore(row, session?.reasons ?? row.reasons.filter(({ code }) => isReasonCode(code)));
    }
    store.insert(conversions, rows, 'overwrite');
    const added = changes.flatMap(({ before, after }) => (before ? [] : after));
    if (added.length === 0) return;
    const byDomain = groupBy(added, 'domainId');
    for (const domain of domains) {
      const ofDomain = byDomain[domain.id];
      if (ofDomain) await conversionsStored.publish(deps, { domain, rows: ofDomain }, store.transaction);
    }
  }
}
