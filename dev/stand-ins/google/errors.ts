/** A family and a value, such as `quotaError.RESOURCE_EXHAUSTED`. */
export type ErrorCode = `${string}Error.${string}`;

export const VERSION = 'v26';

export class AdsError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly extra: object = {},
  ) {
    super(code);
  }
}

const STATUS_OF_FAMILY: Record<string, [number, string]> = {
  authenticationError: [401, 'UNAUTHENTICATED'],
  authorizationError: [403, 'PERMISSION_DENIED'],
  quotaError: [429, 'RESOURCE_EXHAUSTED'],
  internalError: [500, 'INTERNAL'],
};

export function failureDetails(errors: AdsError[]): object[] {
  const described = errors.map(({ code, extra }) => {
    const [family = '', value] = code.split('.');
    return { errorCode: { [family]: value }, message: value, ...extra };
  });
  const type = `type.googleapis.com/google.ads.googleads.${VERSION}.errors.GoogleAdsFailure`;
  return [{ '@type': type, errors: described, requestId: 'stand-in' }];
}

export function errorAnswer(error: AdsError, usesUsualStatuses: boolean): { status: number; body: object } {
  const [family = ''] = error.code.split('.');
  const usual = usesUsualStatuses || !family.startsWith('auth') ? STATUS_OF_FAMILY[family] : undefined;
  const [code, status] = usual ?? [400, 'INVALID_ARGUMENT'];
  return { status: code, body: { error: { code, status, message: error.code, details: failureDetails([error]) } } };
}
