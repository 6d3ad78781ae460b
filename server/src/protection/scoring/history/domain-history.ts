import { reasonGroup, type Reason } from '@clickweir/contract';
import { CLOCK_SLACK, SECOND } from '../../../core/clock';
import { hashOf } from '../../../core/hash';
import { doubtsAbout, HASTY_SECONDS } from '../conversion-doubts';
import type { Recollection } from '../evidence';
import { mayBeFramed } from '../framing';
import { isEngaged, outcomeOf } from '../outcome';
import type { Visit } from '../visit';
import { emptyBaseline, tally, type Baseline } from './baseline';
import {
  emptyHistory,
  forgetOld,
  MAX_RECORDS,
  putRecord,
  toSeconds,
  type ClickRecord,
  type ClickHistory,
  type ConvertedVisit,
} from './click-history';
import { HISTORY_KINDS, type HistoryKind, type Histories } from './keys';

const TAG_VALUES = 100_000;
const CLICK_TAG_VALUES = 1_000_000_000;
const KEYWORD_TAG_VALUES = 2 ** 16;
const MAX_PEOPLE = 6;
const NO_HISTORY = emptyHistory();
/** Click histories that unrelated people share. */
const COHORTS: ReadonlySet<HistoryKind> = new Set(['traits', 'disguise', 'clock']);
/** A full cohort takes one click in this many seconds, so that on a busy site its records live to see their visits end. */
const COHORT_SPACING = 10;
const ORDINARY_POINTS = 30;

export const clickTagOf = (sessionId: string): number => hashOf(sessionId) % CLICK_TAG_VALUES;
export const deviceTagOf = (fingerprint: string, keys: Histories<number>): number =>
  (keys.device ?? hashOf(fingerprint)) % TAG_VALUES;

/** The baseline's sample is chosen without a look at behaviour, or it would only ever confirm itself. */
function looksOrdinary(reasons: Reason[]): boolean {
  return reasons.every(({ code, points }) => points < ORDINARY_POINTS || reasonGroup(code) === 'behaviour');
}

function isTooSoon({ records }: ClickHistory, record: ClickRecord): boolean {
  const isCrowded = records.length >= MAX_RECORDS && record.at - (records.at(-1)?.at ?? 0) < COHORT_SPACING;
  return isCrowded && !records.some(({ click }) => click === record.click);
}

function convertedVisitOf({ evidence: { conversion }, startedAt }: Visit, click: number): ConvertedVisit | undefined {
  return (
    conversion && {
      at: toSeconds(startedAt),
      click,
      count: conversion.count,
      hasty: conversion.seconds < HASTY_SECONDS,
    }
  );
}

/** The part of one domain's history that a batch of hits needs, changed in memory hit by hit. */
export class DomainHistory {
  readonly storedKeys: ReadonlySet<number>;
  readonly changed = new Set<number>();

  constructor(
    readonly baseline: Baseline = emptyBaseline(),
    readonly histories = new Map<number, ClickHistory>(),
  ) {
    this.storedKeys = new Set(histories.keys());
  }

  /** What was known around this visit at the time of its latest hit. */
  recall(visit: Visit, keys: Histories<number>): Recollection {
    const click = clickTagOf(visit.id);
    const now = toSeconds(visit.lastHitAt);
    const isDoubtful = mayBeFramed(visit);
    // Requests that a stranger may have caused are never held against a click that the visitor surely made.
    const isOther = (record: ClickRecord): boolean =>
      record.click !== click && record.at <= now + CLOCK_SLACK / SECOND && (isDoubtful || !record.mayBeFramed);
    const others = (key: number | undefined): ClickHistory | undefined => {
      if (key === undefined) return undefined;
      const clickHistory = this.histories.get(key);
      if (!clickHistory) return NO_HISTORY;
      forgetOld(clickHistory, now);
      return { ...clickHistory, records: visit.adClick ? clickHistory.records.filter(isOther) : [] };
    };
    const histories = {
      address: others(keys.address) ?? NO_HISTORY,
      device: others(keys.device),
      range: others(keys.range),
      traits: others(keys.traits),
      disguise: others(keys.disguise),
      clock: others(keys.clock),
    };

    const before = this.recordOf(click, keys);
    const serial = before?.serial ?? this.baseline.clicks;
    const logOnly = visit.adClick ? visit.evidence.logOnly : undefined;
    const converted = convertedVisitOf(visit, click);
    const conversionDoubts = converted ? doubtsAbout(visit, converted, histories.device) : [];
    const own: ClickRecord = {
      at: before?.at ?? toSeconds(visit.startedAt),
      click,
      device: deviceTagOf(visit.deviceFingerprint, keys),
      traits: hashOf(String(visit.evidence.traits ?? visit.userAgent), String(visit.evidence.timeZone)) % TAG_VALUES,
      address: (visit.ip.includes(':') && !visit.evidence.addressAlias ? hashOf(visit.ip) : keys.address) % TAG_VALUES,
      serial,
      outcome: outcomeOf(conversionDoubts.length > 0 ? { ...visit, converted: false } : visit),
      seconds: visit.durationSec ?? 0,
      returning: histories.device?.records.some((record) => record.serial < serial) ?? false,
      hidden: keys.range !== undefined,
      sampled: before?.sampled ?? false,
      keyword: hashOf(visit.keyword ?? '') % KEYWORD_TAG_VALUES,
      onePage: visit.pageViews <= 1,
      noAssets: logOnly?.assets === false,
      browsed: logOnly !== undefined && visit.pageViews > 1,
      mayBeFramed: isDoubtful,
    };
    return { own, histories, baseline: this.baseline, conversionDoubts };
  }

  /** Notes an ad click, or how it has gone on, in all its click histories but the `spared`. Tells whether it is new. */
  recordClick(
    own: ClickRecord,
    keys: Histories<number>,
    verdict: { reasons: Reason[]; fake: boolean },
    spared: HistoryKind[],
  ): boolean {
    const before = this.recordOf(own.click, keys);
    const { records } = this.clickHistory(keys.address);
    const wasPushedOut = !before && records.length >= MAX_RECORDS && own.at < (records[0]?.at ?? 0);
    const isNew = !before && !wasPushedOut;
    if (isNew) {
      this.baseline.clicks += 1;
      own.sampled = !own.returning && looksOrdinary(verdict.reasons);
    }
    if (before?.sampled) tally(this.baseline, before, -1);
    if (own.sampled) tally(this.baseline, own, 1);
    const beganReading = isEngaged(own.outcome) && !wasPushedOut && !(before && isEngaged(before.outcome));
    if (beganReading && !verdict.fake) this.countReader(keys);

    for (const kind of HISTORY_KINDS) {
      const key = keys[kind];
      if (key === undefined) continue;
      if (spared.includes(kind)) this.dropRecord(key, own);
      else if (!(COHORTS.has(kind) && isTooSoon(this.clickHistory(key), own))) putRecord(this.edit(key), own);
    }
    return isNew;
  }

  /** Notes that someone read or bought, in any visit. */
  recordPerson({ at, click, device, traits, outcome }: ClickRecord, keys: Histories<number>): void {
    if (!isEngaged(outcome)) return;
    const people = this.clickHistory(keys.address).people ?? [];
    if (!people.some((person) => person.device === device && person.at === at)) {
      const others = people.filter((person) => person.device !== device);
      this.edit(keys.address).people = [...others, { at, device, traits }].slice(-MAX_PEOPLE);
    }
    if (outcome === 'converted' && keys.device) this.edit(keys.device).purchase = { at, click };
  }

  /** Notes a visit's conversions for its device. One that is not believed ends the device's goodwill. */
  recordConversions(visit: Visit, { own, conversionDoubts }: Recollection, keys: Histories<number>): void {
    const converted = convertedVisitOf(visit, own.click);
    if (!converted || !keys.device) return;
    const device = this.edit(keys.device);
    const others = device.conversions?.filter(({ click }) => click !== own.click) ?? [];
    device.conversions = [...others, converted].slice(-MAX_RECORDS);
    if (conversionDoubts.length > 0) device.purchase = undefined;
  }

  /** A click history to change, which is then saved. */
  edit(key: number): ClickHistory {
    this.changed.add(key);
    return this.clickHistory(key);
  }

  private clickHistory(key: number): ClickHistory {
    let clickHistory = this.histories.get(key);
    if (!clickHistory) this.histories.set(key, (clickHistory = emptyHistory()));
    return clickHistory;
  }

  private dropRecord(key: number, own: ClickRecord): void {
    const index = this.clickHistory(key).records.findLastIndex(({ click }) => click === own.click);
    if (index >= 0) this.edit(key).records.splice(index, 1);
  }

  private recordOf(click: number, { address, device }: Histories<number>): ClickRecord | undefined {
    const find = (key: number): ClickRecord | undefined =>
      this.histories.get(key)?.records.find((record) => record.click === click);
    return find(address) ?? (device ? find(device) : undefined);
  }

  private countReader(keys: Histories<number>): void {
    for (const kind of COHORTS) {
      const key = keys[kind];
      if (!key) continue;
      const clickHistory = this.edit(key);
      clickHistory.readersBefore ??= this.baseline.readers;
      clickHistory.readers = (clickHistory.readers ?? 0) + 1;
    }
    this.baseline.readers += 1;
  }
}
