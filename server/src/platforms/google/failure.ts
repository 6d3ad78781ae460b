import type { ConnectionFault } from '@clickweir/contract';
import { clamp } from 'lodash-es';
import { Type, type Static, type TObject, type TOptional, type TProperties } from 'typebox';
import { DAY, SECOND } from '../../core/clock';
import { matches } from '../../core/http/validate';

/** An object of Google's, any of whose fields may be absent. */
export function Sparse<Fields extends TProperties>(
  fields: Fields,
): TObject<{ [Name in keyof Fields]: TOptional<Fields[Name]> }> {
  return Type.Partial(Type.Object(fields)) as never;
}

/** What a failure means for us. Only after `uncertain` may Google have made the change all the same. */
export type Meaning =
  | { kind: 'uncertain' | 'token_dead' | 'value_refused' | 'list_full' | 'already_there' | 'already_gone' }
  | { kind: 'fault'; fault: ConnectionFault }
  | { kind: 'quota'; wait: number; pauses?: 'project' | 'account' };

/** Its message holds Google's codes and never a token, so it is safe to log. */
export class GoogleFailure extends Error {
  override name = 'GoogleFailure';

  constructor(
    message: string,
    readonly meaning: Meaning = { kind: 'uncertain' },
    /** Google's own, as `family.VALUE`. */
    readonly code?: string,
  ) {
    super(message);
  }
}

/** For a `catch`: gives a failure of Google's as a value, and throws anything else on. */
export function asGoogleFailure(error: unknown): GoogleFailure {
  if (error instanceof GoogleFailure) return error;
  throw error;
}

const AdsError = Sparse({
  errorCode: Type.Record(Type.String(), Type.Unknown()),
  location: Sparse({ fieldPathElements: Type.Array(Sparse({ fieldName: Type.String(), index: Type.Integer() })) }),
  details: Sparse({ quotaErrorDetails: Sparse({ rateScope: Type.String(), retryDelay: Type.String() }) }),
});
type AdsError = Static<typeof AdsError>;

export const Status = Sparse({
  details: Type.Array(Sparse({ errors: Type.Array(AdsError), requestId: Type.String(), reason: Type.String() })),
});
type Status = Static<typeof Status>;
const Envelope = Type.Object({ error: Status });

/** The faults under which the account can still be read. */
export const STOPS_ONLY_CHANGES: ConnectionFault[] = ['account_read_only', 'eu_declaration_missing'];

const fault = (name: ConnectionFault): Meaning => ({ kind: 'fault', fault: name });
const UNSTATED_QUOTA_WAIT = 10 * SECOND;

// Matched against `family.VALUE`, or against the reason of an error that comes from outside the Ads API.
const MEANINGS: [RegExp, Meaning][] = [
  [/\.OAUTH_TOKEN_|^ACCESS_TOKEN_SCOPE_INSUFFICIENT$/, { kind: 'token_dead' }],
  [/\.NOT_ADS_USER$/, fault('not_ads_user')],
  [/\.TWO_STEP_VERIFICATION_NOT_ENROLLED$/, fault('two_step_required')],
  [/\.ADVANCED_PROTECTION_NOT_ENROLLED$/, fault('advanced_protection_required')],
  [/\.GOOGLE_ACCOUNT_DELETED$/, fault('login_deleted')],
  [/\.INCOMPLETE_SIGNUP$/, fault('signup_incomplete')],
  [/\.(USER_PERMISSION_DENIED$|CUSTOMER_NOT_FOUND$|INVALID_LOGIN_CUSTOMER_ID)/, fault('account_unreachable')],
  [/\.(CUSTOMER_NOT_ENABLED|ACTION_NOT_PERMITTED_FOR_SUSPENDED_ACCOUNT)$/, fault('account_inactive')],
  [/\.(ACTION_NOT_PERMITTED|WRITE_ACCESS_DENIED)$/, fault('account_read_only')],
  [/\.EU_POLITICAL_ADVERTISING_DECLARATION_REQUIRED$/, fault('eu_declaration_missing')],
  [
    /\.(CLOUD_PROJECT_NOT_|PROJECT_DISABLED|MISSING_TOS|DEVELOPER_TOKEN_|ORGANIZATION_NOT_|UNSUPPORTED_VERSION)|^SERVICE_DISABLED$/,
    fault('server_not_approved'),
  ],
  [/^(authentication|authorization|operationAccessDenied|resourceAccessDenied)Error\./, fault('access_refused')],
  [/^criterionError\./, { kind: 'value_refused' }],
  [/^resourceCountLimitExceededError\./, { kind: 'list_full' }],
  [/\.RESOURCE_ALREADY_EXISTS$/, { kind: 'already_there' }],
  [/\.RESOURCE_NOT_FOUND$/, { kind: 'already_gone' }],
];

const MEANING_OF_STATUS: Record<number, Meaning> = {
  401: { kind: 'token_dead' },
  403: fault('access_refused'),
  // What is left of a retired version of the API.
  404: fault('server_not_approved'),
  429: { kind: 'quota', wait: UNSTATED_QUOTA_WAIT, pauses: 'account' },
};

function meaningOf(code: string, details?: AdsError['details']): Meaning | undefined {
  if (!code.startsWith('quotaError.')) return MEANINGS.find(([pattern]) => pattern.test(code))?.[1];
  const { rateScope, retryDelay = '' } = details?.quotaErrorDetails ?? {};
  const wait = clamp(parseFloat(retryDelay) * SECOND || UNSTATED_QUOTA_WAIT, SECOND, DAY);
  return { kind: 'quota', wait, pauses: rateScope === 'DEVELOPER' ? 'project' : 'account' };
}

const LISTS_OF_ROWS = ['operations', 'conversion_adjustments'];

/** Each error of a refusal or a partial failure, with the index of its operation where Google gives one. */
export function failuresIn(
  { details = [] }: Status,
  ifUnlisted?: Meaning,
): { failure: GoogleFailure; index?: number }[] {
  return details.flatMap(({ errors = [], requestId }) =>
    errors.map((error) => {
      const code = Object.entries(error.errorCode ?? {})[0]?.join('.') ?? 'an error without a code';
      const failure = new GoogleFailure(
        requestId ? `${code} (request ${requestId})` : code,
        meaningOf(code, error.details) ?? ifUnlisted,
        code,
      );
      const operation = error.location?.fieldPathElements?.find(({ fieldName = '' }) =>
        LISTS_OF_ROWS.includes(fieldName),
      );
      return { failure, index: operation?.index };
    }),
  );
}

/** Decides by Google's code, and by the HTTP status where there is none that we know. */
export function failureOfAnswer(status: number, body: unknown): GoogleFailure {
  const message = `Google answered ${status}`;
  if (!matches(Envelope, body)) return new GoogleFailure(message, MEANING_OF_STATUS[status]);
  const reason = body.error.details?.find((detail) => detail.reason)?.reason ?? '';
  return (
    failuresIn(body.error, MEANING_OF_STATUS[status])[0]?.failure ??
    new GoogleFailure(`${message} ${reason}`.trim(), meaningOf(reason) ?? MEANING_OF_STATUS[status])
  );
}
