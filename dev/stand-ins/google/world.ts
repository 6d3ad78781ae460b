import type { Clock } from '../../../server/src/core/clock';
import type { Account } from './account';
import type { ErrorCode } from './errors';

/** Someone with a Google login. */
export interface Person {
  id: string;
  email: string;
  /** Direct access. A manager's clients are reached through it. */
  accounts: Account[];
  readOnly: boolean;
  /** What the Ads API answers to this login until someone mends it. Denials of an operation or a resource stop only changes. */
  refusal?: ErrorCode;
}

/** What Google's documentation leaves open. The client must work whichever way each is set. */
export const LIKELY_BEHAVIOURS = {
  /** Single addresses are read back with `/32` or `/128`. */
  readsBackFullLength: true,
  /** IPv4 ranges from /25 to /31, and IPv6 ranges from /64 on. */
  takesNarrowRanges: true,
  /** A range with host bits set, and `a.b.c.*`, are taken as the range that they mean. */
  takesLooseRanges: false,
  slotsPerRange: 1,
  /** An excluded site is read back in lower case, with `http://` before it. */
  rewritesPlacementUrls: false,
  badValueError: 'criterionError.INVALID_IP_ADDRESS' as ErrorCode,
  overCapError: 'resourceCountLimitExceededError.ACCOUNT_LIMIT' as ErrorCode,
  /** Null succeeds with the existing entry's name. */
  duplicateError: null as ErrorCode | null,
  missingError: 'mutateError.RESOURCE_NOT_FOUND' as ErrorCode,
  /** A failed operation has `{}` in `results`; otherwise it has no place there. */
  keepsPlaceOfFailed: true,
  /** The error of a failed removal says which operation it belongs to. */
  locatesFailedRemovals: true,
  euDeclarationCoversExclusions: true,
  listsCancelledAccounts: true,
  omitsZeroMetrics: false,
  /** Errors of authentication and authorisation come as 401 and 403; otherwise as 400. */
  usesUsualStatuses: true,
  deadTokenStatus: 400,
  refreshRepeatsToken: false,
  /** The exchange's answer has `scope` and `id_token`. */
  describesGrant: true,
  refusesDeveloperToken: false,
};
export type Behaviours = typeof LIKELY_BEHAVIOURS;

export const CONTRARY_BEHAVIOURS: Behaviours = {
  readsBackFullLength: false,
  takesNarrowRanges: false,
  takesLooseRanges: true,
  slotsPerRange: 30,
  rewritesPlacementUrls: true,
  badValueError: 'criterionError.INVALID_IP_FORMAT',
  overCapError: 'resourceCountLimitExceededError.RESOURCE_LIMIT',
  duplicateError: 'mutateError.RESOURCE_ALREADY_EXISTS',
  missingError: 'requestError.RESOURCE_NOT_FOUND',
  keepsPlaceOfFailed: false,
  locatesFailedRemovals: false,
  euDeclarationCoversExclusions: false,
  listsCancelledAccounts: false,
  omitsZeroMetrics: true,
  usesUsualStatuses: false,
  deadTokenStatus: 401,
  refreshRepeatsToken: true,
  describesGrant: false,
  refusesDeveloperToken: true,
};

export type CallKind = 'token' | 'list' | 'search' | 'mutate' | 'adjust';

export interface Fault {
  /** Never answer, cut the connection, answer with this body (and 200), or refuse with that error. */
  answer: 'hang' | 'drop' | { body: string; status?: number } | ErrorCode;
  /** Left out, every call of the Ads API. */
  on?: CallKind;
  account?: Account;
  /** Left out, until it is taken from `faults`. */
  times?: number;
  /** The change is made before the answer goes wrong. */
  afterApplying?: boolean;
  /** The error hits only the first operation of a mutate, inside a 200. */
  partial?: boolean;
  quota?: { rateScope: 'DEVELOPER' | 'ACCOUNT'; retryDelay: `${number}s` };
}

export interface Call {
  kind: CallKind;
  accountId?: string;
  query?: string;
  /** What it took from the daily quota. */
  operations: number;
}

export interface World {
  accounts: Account[];
  people: Person[];
  behaviours: Behaviours;
  /** The first that matches a call applies to it. */
  faults: Fault[];
  calls: Call[];
  /** The calls that a `hang` has left unanswered. */
  hanging: { destroy(): void }[];
  /** Google's is fixed at 10,000. */
  pageSize: number;
  /** Given one, the click report refuses days more than 90 before it. */
  clock: Clock | null;
  /** The consent screen is not published, so each token ends seven days after it was given. */
  isInTesting: boolean;
  /** The version of the API is long past its end, and answers a plain 404. */
  isRetired: boolean;
  refreshTokens: Map<string, Person>;
  accessTokens: Map<string, { person: Person; expiresAt: number; hasAdsScope: boolean }>;
}

/** Ends every token of the person, as when they remove the app from their Google account. */
export function revokeTokens({ refreshTokens, accessTokens }: World, person: Person): void {
  for (const [token, owner] of refreshTokens) if (owner === person) refreshTokens.delete(token);
  for (const [token, grant] of accessTokens) if (grant.person === person) accessTokens.delete(token);
}
