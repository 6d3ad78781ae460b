import { reasonGroup, type Reason } from '@clickweir/contract';
import { CLOCK_SLACK, SECOND } from '../../../core/clock';
import { hashOf } from '../../../core/hash';
import type { Recollection } from '../evidence';
import { isEngaged, outcomeOf } from '../outcome';
import type { Visit } from '../visit';
import { emptyNorm, tally, type Norm } from './baseline';
import { emptyTrail, forgetOld, MAX_MARKS, putMark, toSeconds, type Mark, type Trail } from './click-history';
import { TRAIL_KINDS, type TrailKind, type Trails } from './keys';

const TAG_VALUES = 100_000;
const CLICK_TAG_VALUES = 1_000_000_000;
const MAX_PEOPLE = 6;
const NO_TRAIL = emptyTrail();
/** Trails that unrelated people share. */
const COHORTS: ReadonlySet<TrailKind> = new Set(['traits', 'disguise', 'clock']);
/** A full cohort takes one click in this many seconds, so that on a busy site its marks live to see their visits end. */
const COHORT_SPACING = 10;
const ORDINARY_POINTS = 30;

/** The norm's sample is chosen without a look at behaviour, or it would only ever confirm itself. */
function looksOrdinary(reasons: Reason[]): boolean {
  return reasons.every(({ code, points }) => points < ORDINARY_POINTS || reasonGroup(code) === 'behaviour');
}

function isTooSoon({ marks }: Trail, mark: Mark): boolean {
  const isCrowded = marks.length >= MAX_MARKS && mark.at - (marks.at(-1)?.at ?? 0) < COHORT_SPACING;
  return isCrowded && !marks.some(({ click }) => click === mark.click);
}

/** The part of one domain's history that a batch of hits needs, changed in memory hit by hit. */
export class History {
  readonly storedKeys: ReadonlySet<number>;
  readonly changed = new Set<number>();

  constructor(
    readonly norm: Norm = emptyNorm(),
    readonly trails = new Map<number, Trail>(),
  ) {
    this.storedKeys = new Set(trails.keys());
  }

  /** What was known around this visit at the time of its latest hit. */
  recall(visit: Visit, keys: Trails<number>): Recollection {
    const click = hashOf(visit.id) % CLICK_TAG_VALUES;
    const now = toSeconds(visit.lastHitAt);
    const isOther = (mark: Mark): boolean => mark.click !== click && mark.at <= now + CLOCK_SLACK / SECOND;
    const others = (key: number | undefined): Trail | undefined => {
      if (key === undefined) return undefined;
      const trail = this.trails.get(key);
      if (!trail) return NO_TRAIL;
      forgetOld(trail, now);
      return { ...trail, marks: visit.adClick ? trail.marks.filter(isOther) : [] };
    };
    const trails = {
      address: others(keys.address) ?? NO_TRAIL,
      device: others(keys.device),
      range: others(keys.range),
      traits: others(keys.traits),
      disguise: others(keys.disguise),
      clock: others(keys.clock),
    };

    const before = this.markOf(click, keys);
    const serial = before?.serial ?? this.norm.clicks;
    const own: Mark = {
      at: before?.at ?? toSeconds(visit.startedAt),
      click,
      device: (keys.device ?? hashOf(visit.deviceFingerprint)) % TAG_VALUES,
      traits: hashOf(String(visit.evidence.traits ?? visit.userAgent), String(visit.evidence.timeZone)) % TAG_VALUES,
      address:
        (visit.ip.includes(':') && !visit.evidence.addressStandIn ? hashOf(visit.ip) : keys.address) % TAG_VALUES,
      serial,
      outcome: outcomeOf(visit),
      seconds: visit.durationSec ?? 0,
      returning: trails.device?.marks.some((mark) => mark.serial < serial) ?? false,
      hidden: keys.range !== undefined,
      sampled: before?.sampled ?? false,
    };
    return { own, trails, norm: this.norm };
  }

  /** Notes an ad click, or how it has gone on, in all its trails but the `spared`. Tells whether it is new. */
  recordClick(
    own: Mark,
    keys: Trails<number>,
    verdict: { reasons: Reason[]; fake: boolean },
    spared: TrailKind[],
  ): boolean {
    const before = this.markOf(own.click, keys);
    const { marks } = this.trail(keys.address);
    const wasPushedOut = !before && marks.length >= MAX_MARKS && own.at < (marks[0]?.at ?? 0);
    const isNew = !before && !wasPushedOut;
    if (isNew) {
      this.norm.clicks += 1;
      own.sampled = !own.returning && looksOrdinary(verdict.reasons);
    }
    if (before?.sampled) tally(this.norm, before, -1);
    if (own.sampled) tally(this.norm, own, 1);
    const beganReading = isEngaged(own.outcome) && !wasPushedOut && !(before && isEngaged(before.outcome));
    if (beganReading && !verdict.fake) this.countReader(keys);

    for (const kind of TRAIL_KINDS) {
      const key = keys[kind];
      if (key === undefined) continue;
      if (spared.includes(kind)) this.dropMark(key, own);
      else if (!(COHORTS.has(kind) && isTooSoon(this.trail(key), own))) putMark(this.edit(key), own);
    }
    return isNew;
  }

  /** Notes that someone read or bought, in any visit. */
  recordPerson({ at, click, device, traits, outcome }: Mark, keys: Trails<number>): void {
    if (!isEngaged(outcome)) return;
    const people = this.trail(keys.address).people ?? [];
    if (!people.some((person) => person.device === device && person.at === at)) {
      const others = people.filter((person) => person.device !== device);
      this.edit(keys.address).people = [...others, { at, device, traits }].slice(-MAX_PEOPLE);
    }
    if (outcome === 'converted' && keys.device) this.edit(keys.device).purchase = { at, click };
  }

  /** A trail to change, which is then saved. */
  edit(key: number): Trail {
    this.changed.add(key);
    return this.trail(key);
  }

  private trail(key: number): Trail {
    let trail = this.trails.get(key);
    if (!trail) this.trails.set(key, (trail = emptyTrail()));
    return trail;
  }

  private dropMark(key: number, own: Mark): void {
    const index = this.trail(key).marks.findLastIndex(({ click }) => click === own.click);
    if (index >= 0) this.edit(key).marks.splice(index, 1);
  }

  private markOf(click: number, { address, device }: Trails<number>): Mark | undefined {
    const find = (key: number): Mark | undefined => this.trails.get(key)?.marks.find((mark) => mark.click === click);
    return find(address) ?? (device ? find(device) : undefined);
  }

  private countReader(keys: Trails<number>): void {
    for (const kind of COHORTS) {
      const key = keys[kind];
      if (!key) continue;
      const trail = this.edit(key);
      trail.readersBefore ??= this.norm.readers;
      trail.readers = (trail.readers ?? 0) + 1;
    }
    this.norm.readers += 1;
  }
}
