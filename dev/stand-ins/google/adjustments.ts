import { DAY, HOUR } from '../../../server/src/core/clock';
import { newId, type Account } from './account';
import { AdsError, failureDetails, type ErrorCode } from './errors';

interface Adjustment {
  conversionAction?: string;
  adjustmentType?: string;
  adjustmentDateTime?: string;
  orderId?: string;
  gclidDateTimePair?: object;
  restatementValue?: object;
}

export interface AdjustmentsRequest {
  conversionAdjustments?: Adjustment[];
  partialFailure?: boolean;
  validateOnly?: boolean;
}

const WITH_OFFSET = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d[+-]\d\d:\d\d$/;
const refusal = (value: string): ErrorCode => `conversionAdjustmentUploadError.${value}`;

/** Gives the error of a row that is refused. */
function retract(account: Account, row: Adjustment, now: number, validateOnly = false): ErrorCode | undefined {
  const { adjustmentDateTime = '', orderId } = row;
  if (row.adjustmentType !== 'RETRACTION' || row.restatementValue) return 'fieldError.INVALID_VALUE';
  if (!WITH_OFFSET.test(adjustmentDateTime)) return 'dateError.INVALID_STRING_DATE_TIME_SECONDS_WITH_OFFSET';

  const action = account.conversionActions.find(
    ({ id }) => row.conversionAction === `customers/${account.id}/conversionActions/${id}`,
  );
  if (!action) return refusal('NO_CONVERSION_ACTION_FOUND');
  if (action.type !== 'WEBPAGE') return refusal('INVALID_CONVERSION_ACTION_TYPE');
  if (action.createdAt && now - +action.createdAt < 6 * HOUR) return refusal('TOO_RECENT_CONVERSION_ACTION');
  if (!orderId) return refusal('MISSING_ORDER_ID_FOR_WEBPAGE');
  if (row.gclidDateTimePair) return refusal('GCLID_DATE_TIME_PAIR_AND_ORDER_ID_BOTH_SET');
  if (orderId.includes('@')) return refusal('ORDER_ID_CONTAINS_PII');

  const conversion = action.conversions.find((counted) => counted.orderId === orderId);
  if (!conversion) return refusal('CONVERSION_NOT_FOUND');
  if (conversion.retracted) return refusal('CONVERSION_ALREADY_RETRACTED');
  if (Date.parse(adjustmentDateTime) <= +conversion.at) return refusal('ADJUSTMENT_PRECEDES_CONVERSION');
  if (now - +conversion.at < DAY) return refusal('TOO_RECENT_CONVERSION');
  if (now - +conversion.at > 54 * DAY) return refusal('CONVERSION_EXPIRED');
  conversion.retracted = !validateOnly;
  return undefined;
}

/** `uploadConversionAdjustments`, for retractions of web page conversions. */
export function uploadAdjustments(account: Account, request: AdjustmentsRequest, now: Date): object {
  const { conversionAdjustments: rows = [], partialFailure, validateOnly } = request;
  if (!account.takesAdjustments) throw new AdsError('notAllowlistedError.CUSTOMER_NOT_ALLOWLISTED_FOR_THIS_FEATURE');
  if (!partialFailure) throw new AdsError('partialFailureError.PARTIAL_FAILURE_MODE_REQUIRED');
  if (rows.length === 0) throw new AdsError('fieldError.REQUIRED');
  if (rows.length > 2000) throw new AdsError(refusal('TOO_MANY_ADJUSTMENTS_IN_REQUEST'));

  const codes = rows.map((row) => retract(account, row, +now, validateOnly));
  const errors = codes.flatMap((code, index) =>
    code
      ? new AdsError(code, { location: { fieldPathElements: [{ fieldName: 'conversion_adjustments', index }] } })
      : [],
  );
  return {
    jobId: newId(),
    ...(!validateOnly && { results: rows.map((row, index) => (codes[index] ? {} : row)) }),
    ...(errors.length > 0 && {
      partialFailureError: { code: 3, message: 'Partial failure', details: failureDetails(errors) },
    }),
  };
}
