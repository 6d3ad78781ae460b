import moment from 'moment-timezone';
import { Type, type Static } from 'typebox';
import { failuresIn, GoogleFailure, Sparse, Status } from './failure';

/** Google knows a conversion on a web page only by its order id. */
export interface Retraction {
  conversionAction: string;
  adjustmentType: 'RETRACTION';
  adjustmentDateTime: string;
  orderId: string;
}

export function retractionOf(conversionAction: string, orderId: string, at: Date): Retraction {
  const adjustmentDateTime = moment.utc(at).format('YYYY-MM-DD HH:mm:ssZ');
  return { conversionAction, adjustmentType: 'RETRACTION', adjustmentDateTime, orderId };
}

export const AdjustmentsAnswer = Sparse({
  results: Type.Array(Sparse({ orderId: Type.String() })),
  partialFailureError: Status,
  jobId: Type.Unknown(),
});

/** For each retraction, why it failed. Null where Google made it. */
export function failuresOfAdjustments(
  sent: Retraction[],
  { results = [], partialFailureError = {} }: Static<typeof AdjustmentsAnswer>,
): (GoogleFailure | null)[] {
  const made = new Set(results.map(({ orderId }) => orderId));
  const failureAt = new Map(failuresIn(partialFailureError).map(({ index, failure }) => [index, failure]));
  const unexplained = failureAt.get(undefined) ?? new GoogleFailure('Google gave an adjustment no result');
  return sent.map(({ orderId }, index) => failureAt.get(index) ?? (made.has(orderId) ? null : unexplained));
}
