import type { Response } from 'express';
import { AdsError, errorAnswer } from './errors';
import type { CallKind, Fault, World } from './world';

/** The fault that applies to this call, counted as used. */
export function takeFault({ faults }: World, kind: CallKind, accountId?: string): Fault | undefined {
  const fault = faults.find(
    ({ on, account, times, partial }) =>
      times !== 0 &&
      (on ? on === kind : kind !== 'token') &&
      (!partial || kind === 'mutate') &&
      (!account || account.id === accountId),
  );
  if (fault?.times) fault.times -= 1;
  return fault;
}

export function errorOfFault({ answer, quota }: Fault): AdsError | undefined {
  if (answer === 'hang' || answer === 'drop' || typeof answer === 'object') return undefined;
  return new AdsError(answer, quota && { details: { quotaErrorDetails: quota } });
}

export function sendError({ behaviours }: World, error: AdsError, response: Response): void {
  const { status, body } = errorAnswer(error, behaviours.usesUsualStatuses);
  response.status(status).json(body);
}

export function sendFault(world: World, fault: Fault, response: Response): void {
  const error = errorOfFault(fault);
  if (error) sendError(world, error, response);
  else if (fault.answer === 'hang') world.hanging.push(response);
  else if (fault.answer === 'drop') response.destroy();
  else if (typeof fault.answer === 'object') response.status(fault.answer.status ?? 200).send(fault.answer.body);
}
