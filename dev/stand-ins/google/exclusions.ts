import ipaddr from 'ipaddr.js';
import { withPrefixLength, type Account } from './account';
import { AdsError, failureDetails } from './errors';
import { readPlacement, type PlacementCriterion } from './placements';
import type { Behaviours } from './world';

const CAP = 500;
const PLACEMENT_CAP = 65_000;

interface Operation {
  create?: PlacementCriterion & { ipBlock?: { ipAddress?: string } };
  remove?: string;
}

export interface MutateRequest {
  operations?: Operation[];
  partialFailure?: boolean;
  validateOnly?: boolean;
}

export const exclusionName = (account: Account, id: string): string =>
  `customers/${account.id}/customerNegativeCriteria/${id}`;

const isRange = (cidr: string): boolean => !cidr.endsWith(cidr.includes(':') ? '/128' : '/32');

function readCidr(text: string, { takesLooseRanges, takesNarrowRanges }: Behaviours): string | null {
  const cidr = withPrefixLength(takesLooseRanges ? text.replace(/\.\*$/, '.0/24') : text);
  const family = cidr.includes(':') ? ipaddr.IPv6 : ipaddr.IPv4;
  if (!ipaddr.IPv4.isValidCIDRFourPartDecimal(cidr) && !ipaddr.IPv6.isValidCIDR(cidr)) return null;
  const [address, length] = ipaddr.parseCIDR(cidr);
  const network = family.networkAddressFromCIDR(cidr).toString();
  if (network !== address.toString() && !takesLooseRanges) return null;
  if (address.kind() === 'ipv4' && length < 24) return null;
  const isNarrow = isRange(cidr) && length > (address.kind() === 'ipv4' ? 24 : 63);
  return isNarrow && !takesNarrowRanges ? null : `${network}/${length}`;
}

function excludePlacement(account: Account, criterion: PlacementCriterion, behaviours: Behaviours): string | AdsError {
  const read = readPlacement(criterion, behaviours);
  if (read instanceof AdsError) return read;
  const [type, target] = read;
  const existing = account.placementExclusions.find((entry) => entry.type === type && entry.target === target);
  if (existing && behaviours.duplicateError) return new AdsError(behaviours.duplicateError);
  if (!existing && account.placementExclusions.length >= PLACEMENT_CAP) return new AdsError(behaviours.overCapError);
  return exclusionName(account, (existing ?? account.excludePlacement(target, type)).id);
}

function apply(account: Account, { create, remove }: Operation, behaviours: Behaviours): string | AdsError {
  if (remove) {
    const stays = ({ id }: { id: string }): boolean => exclusionName(account, id) !== remove;
    if ([...account.exclusions, ...account.placementExclusions].every(stays))
      return new AdsError(behaviours.missingError);
    account.exclusions = account.exclusions.filter(stays);
    account.placementExclusions = account.placementExclusions.filter(stays);
    return remove;
  }
  if (!create) return new AdsError('requestError.OPERATION_REQUIRED');
  if (!create.ipBlock) return excludePlacement(account, create, behaviours);

  const cidr = readCidr(create.ipBlock?.ipAddress ?? '', behaviours);
  if (!cidr) return new AdsError(behaviours.badValueError);
  const existing = account.exclusions.find((exclusion) => exclusion.cidr === cidr);
  if (existing && behaviours.duplicateError) return new AdsError(behaviours.duplicateError);
  if (existing) return exclusionName(account, existing.id);

  const slots = [...account.exclusions, { cidr }].reduce(
    (sum, entry) => sum + (isRange(entry.cidr) ? behaviours.slotsPerRange : 1),
    0,
  );
  return slots > CAP ? new AdsError(behaviours.overCapError) : exclusionName(account, account.exclude(cidr).id);
}

function checkRequest(account: Account, operations: Operation[], behaviours: Behaviours): void {
  const removals = operations.flatMap(({ remove }) => remove ?? []);
  if (operations.length === 0) throw new AdsError('fieldError.REQUIRED');
  if (operations.some(({ create = {} }) => Object.keys(create).length > 1))
    throw new AdsError('fieldError.INVALID_VALUE');
  if (operations.length > 10_000) throw new AdsError('requestError.TOO_MANY_MUTATE_OPERATIONS');
  if (new Set(removals).size < removals.length) throw new AdsError('mutateError.ID_EXISTS_IN_MULTIPLE_MUTATES');
  if (account.status === 'SUSPENDED')
    throw new AdsError('authorizationError.ACTION_NOT_PERMITTED_FOR_SUSPENDED_ACCOUNT');
  if (account.lacksEuDeclaration && behaviours.euDeclarationCoversExclusions) {
    throw new AdsError('mutateError.EU_POLITICAL_ADVERTISING_DECLARATION_REQUIRED');
  }
}

/** `customerNegativeCriteria:mutate`. The first operation fails with `firstError`, if that is given. */
export function mutateExclusions(
  account: Account,
  request: MutateRequest,
  behaviours: Behaviours,
  firstError?: AdsError,
): object {
  const { operations = [], partialFailure, validateOnly } = request;
  checkRequest(account, operations, behaviours);

  const before = { exclusions: [...account.exclusions], placementExclusions: [...account.placementExclusions] };
  const outcomes = operations.map(
    (operation, index) => (index === 0 && firstError) || apply(account, operation, behaviours),
  );
  const errors = outcomes.flatMap((outcome, index) => {
    if (typeof outcome === 'string') return [];
    const isLocated = behaviours.locatesFailedRemovals || !operations[index]?.remove;
    const location = { fieldPathElements: [{ fieldName: 'operations', index }] };
    return new AdsError(outcome.code, { ...outcome.extra, ...(isLocated && { location }) });
  });

  if (!validateOnly) account.refusedOverCap += errors.filter(({ code }) => code === behaviours.overCapError).length;
  const refusal = partialFailure ? undefined : errors[0];
  if (validateOnly || refusal) Object.assign(account, before);
  if (refusal) throw refusal;

  const results = outcomes.flatMap((outcome) => {
    if (typeof outcome === 'string') return { resourceName: outcome };
    return behaviours.keepsPlaceOfFailed ? {} : [];
  });
  return {
    ...(!validateOnly && results.length > 0 && { results }),
    ...(errors.length > 0 && {
      partialFailureError: { code: 3, message: 'Partial failure', details: failureDetails(errors) },
    }),
  };
}
