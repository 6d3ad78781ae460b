import { blockFieldErrors } from './api/blocks';
import { connectionFieldErrors } from './api/connections';
import { placementFieldErrors } from './api/placements';
import { reportFieldErrors } from './api/reports';
import { webhookFieldErrors } from './api/webhooks';

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'unknown_field',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
  'wrong_password',
  'invalid_hostname',
  'too_many_hostnames',
  'invalid_time_zone',
  'several_addresses',
  ...blockFieldErrors,
  ...connectionFieldErrors,
  ...placementFieldErrors,
  ...reportFieldErrors,
  ...webhookFieldErrors,
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export interface FieldError {
  /** A dotted path, such as `rules.clickLimit.hours`. */
  field: string;
  code: FieldErrorCode;
}
