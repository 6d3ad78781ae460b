import { RETRACTION_DAYS, type RetractionState } from '@clickweir/contract';
import { DAY, HOUR, MINUTE, shift } from '../../../core/clock';
import type { ConversionRow } from '../../../protection/traffic/conversions';
import type { GoogleFailure } from '../failure';

export type Progress = Pick<ConversionRow, 'retraction' | 'retractAt'>;

const AFTER_A_FAILURE = 15 * MINUTE;
const AFTER_TOO_RECENT = 6 * HOUR;

const STATE_OF_ERROR: Record<string, RetractionState> = {
  CONVERSION_ALREADY_RETRACTED: 'retracted',
  TOO_RECENT_CONVERSION: 'too_recent',
  TOO_RECENT_CONVERSION_ACTION: 'too_recent',
  ADJUSTMENT_PRECEDES_CONVERSION: 'too_recent',
  CONVERSION_NOT_FOUND: 'not_found',
  NO_CONVERSION_ACTION_FOUND: 'not_found',
  CONVERSION_EXPIRED: 'expired',
  CUSTOMER_NOT_ALLOWLISTED_FOR_THIS_FEATURE: 'not_allowed',
};

export const oldestRetractable = (now: Date): Date => shift(now, -RETRACTION_DAYS * DAY);

function stateOf({ code, meaning }: GoogleFailure): RetractionState {
  const [family, value = ''] = code?.split('.') ?? [];
  const listed = STATE_OF_ERROR[value];
  if (listed) return listed;
  if (meaning.kind === 'fault') return meaning.fault === 'account_read_only' ? 'read_only' : 'not_allowed';
  const mayPass = !family || family === 'internalError' || meaning.kind === 'quota' || meaning.kind === 'token_dead';
  return mayPass ? 'waiting' : 'refused';
}

/** Where a retraction stands after Google's answer. */
export function progressAfter(failure: GoogleFailure | null, convertedAt: Date, now: Date): Progress {
  if (!failure) return { retraction: 'retracted', retractAt: null };
  const retraction = stateOf(failure);
  const knownToGoogleAt = shift(convertedAt, DAY + HOUR);
  if (knownToGoogleAt > now && (retraction === 'too_recent' || retraction === 'not_found'))
    return { retraction: 'too_recent', retractAt: knownToGoogleAt };
  if (retraction === 'too_recent') return { retraction, retractAt: shift(now, AFTER_TOO_RECENT) };
  if (retraction !== 'waiting') return { retraction, retractAt: null };
  return {
    retraction,
    retractAt: shift(now, failure.meaning.kind === 'quota' ? failure.meaning.wait : AFTER_A_FAILURE),
  };
}
