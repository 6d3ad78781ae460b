import type { Problem, PushData, RouteName, RouteResponse } from '@clickweir/contract';
import type { ValidateFunction } from 'ajv';
import * as answers from '@/generated/answers';

const checkOfRoute: Partial<Record<RouteName, ValidateFunction>> = answers;

export function isAnswerTo<Name extends RouteName>(name: Name, data: unknown): data is RouteResponse<Name> {
  return checkOfRoute[name]?.(data) ?? true;
}

export function isProblem(data: unknown): data is Problem {
  return answers.Problem(data);
}

export function isPushData(data: unknown): data is PushData {
  return answers.PushData(data);
}
