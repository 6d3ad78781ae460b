import { Type, type Static } from 'typebox';
import { accountProblems } from './api/accounts';
import { allDomainsProblems } from './api/all-domains';
import { apiKeyProblems } from './api/api-keys';
import { blockProblemDetails, blockProblems } from './api/blocks';
import { clientReportProblems } from './api/client-report';
import { connectionProblemDetails, connectionProblems } from './api/connections';
import { domainProblems } from './api/domains';
import { logProblems } from './api/logs';
import { memberProblems } from './api/members';
import { metaProblems } from './api/meta';
import { webhookProblems } from './api/webhooks';
import { FIELD_ERROR_CODES } from './field-errors';

/** Every stable error code, with its HTTP status. */
export const PROBLEM_STATUS = {
  malformed_request: 400,
  unauthorized: 401,
  plan_required: 403,
  /** The caller's role is too low, or the route takes no API key. */
  role_required: 403,
  wrong_origin: 403,
  not_found: 404,
  unknown_site: 404,
  too_large: 413,
  unsupported_media_type: 415,
  invalid_input: 422,
  rate_limited: 429,
  too_many_at_once: 429,
  internal_error: 500,
  unavailable: 503,
  ...accountProblems,
  ...domainProblems,
  ...memberProblems,
  ...apiKeyProblems,
  ...blockProblems,
  ...allDomainsProblems,
  ...connectionProblems,
  ...metaProblems,
  ...logProblems,
  ...webhookProblems,
  ...clientReportProblems,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** An RFC 9457 problem document. */
export const Problem = Type.Object({
  type: Type.String(),
  title: Type.String(),
  status: Type.Integer(),
  code: Type.String(),
  detail: Type.Optional(Type.String()),
  errors: Type.Optional(Type.Array(Type.Object({ field: Type.String(), code: Type.Enum(FIELD_ERROR_CODES) }))),
  retryAfterSeconds: Type.Optional(Type.Integer()),
  ...blockProblemDetails,
  ...connectionProblemDetails,
});
export type Problem = Static<typeof Problem>;
