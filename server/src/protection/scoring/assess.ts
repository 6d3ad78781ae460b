import type { Reason } from '@clickweir/contract';
import { isDataCentre, isSharedByNature } from './address';
import type { Evidence, Recollection } from './evidence';
import { tallySources } from './history/baseline';
import type { DomainHistory } from './history/domain-history';
import type { HistoryKind, Histories } from './history/keys';
import { isSilent } from './outcome';
import { scoreVisit } from './score';
import { isProvenAutomated } from './signals/browser';
import type { AddressKind, Verdict, Visit } from './visit';

export interface Circumstances {
  keys: Histories<number>;
  allowed: boolean;
  /** The address is a proxy's, so every visitor may appear under it. */
  unroutable: boolean;
  suspect?: Evidence['suspect'];
}

export interface Assessment {
  evidence: Evidence;
  verdict: Verdict;
  /** This hit is the first of an ad click. */
  isNewClick: boolean;
}

function kindOfAddress({ allowed, network, sharedNetwork }: Evidence): AddressKind {
  if (allowed) return 'allowed';
  if (network.flags.vpn) return 'vpn';
  return sharedNetwork ? 'shared' : null;
}

/** Before so many readers with other devices, a site cannot tell a popular phone from a rare one. */
const READERS_TO_COMPARE = 30;

/** Identical phones share their traits, so these join strangers' clicks only once they can be known to be rare. */
function tellingHistories({ userAgent }: Visit, { histories, baseline }: Recollection): Evidence['histories'] {
  const otherReaders = baseline.readers - (histories.traits?.readers ?? 0);
  return otherReaders < READERS_TO_COMPARE && userAgent?.includes('Mobi')
    ? { ...histories, traits: undefined }
    : histories;
}

const OWN_REPEATS = new Set(['repeat_address', 'repeat_range']);

/** A click that has an explanation of its own is not held against strangers who happen to have the same device. */
function sparedHistories(evidence: Evidence, reasons: Reason[]): HistoryKind[] {
  const { own, network } = evidence;
  const isExplained =
    isProvenAutomated(evidence) ||
    (isDataCentre(network) && isSilent(own.outcome)) ||
    reasons.some(({ code }) => OWN_REPEATS.has(code));
  // A returning device stays in its time zone's click history, since that is where click farms show.
  if (own.returning) return ['traits', 'disguise'];
  return isExplained ? ['traits', 'disguise', 'clock'] : [];
}

/** Scores a visit against its domain's history, and then adds it to that history. */
export function assess(
  history: DomainHistory,
  visit: Visit,
  { keys, allowed, unroutable, suspect }: Circumstances,
): Assessment {
  const { adClick, ip, network } = visit;
  const { findings = [], timeZone, pointer } = visit.evidence;
  const recalled = history.recall(visit, keys);
  const { own, baseline, conversionDoubts } = recalled;
  const sharedNetwork = unroutable || isSharedByNature(ip, network);
  const { rules } = visit.domain;
  const evidence = {
    own,
    histories: tellingHistories(visit, recalled),
    baseline,
    conversionDoubts,
    adClick,
    logOnly: adClick && visit.evidence.logOnly !== undefined,
    ip,
    network,
    sharedNetwork,
    allowed,
    suspect,
    markedReal: visit.evidence.conversion?.label === 'real',
    findings,
    timeZone,
    pointer,
    rules,
  };

  const { score, reasons, baseScore } = scoreVisit(evidence);
  const verdict = {
    riskScore: score,
    reasons,
    fake: adClick && score >= visit.threshold,
    baseScore: baseScore === score ? null : baseScore,
    addressKind: kindOfAddress(evidence),
  };
  if (allowed) return { evidence, verdict, isNewClick: false };
  history.recordConversions(visit, recalled, keys);
  if (baseScore < visit.threshold) history.recordPerson(own, keys);
  const isNewClick = adClick && history.recordClick(own, keys, verdict, sparedHistories(evidence, reasons));
  // One click from each address, so that no single bot can make its own ways look usual.
  if (isNewClick && own.sampled && recalled.histories.address.records.length === 0)
    tallySources(baseline, visit.evidence.logOnly);
  return { evidence, verdict, isNewClick };
}
