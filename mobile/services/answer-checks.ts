import type { Problem, PushData, RouteName, RouteResponse } from '@clickweir/contract';
import type { ValidateFunction } from 'ajv';
import { answerChecks } from './tables';

const checkOfRoute: Partial<Record<RouteName, ValidateFunction>> = answerChecks;

export function isAnswerTo<Name extends RouteName>(name: Name, data: unknown): data is RouteResponse<Name> {
  return checkOfRoute[name]?.(data) ?? true;
}

export function isProblem(data: unknown): data is Problem {
  return answerChecks.Problem(data);
}

export function isPushData(data: unknown): data is PushData {
  return answerChecks.PushData(data);
}
