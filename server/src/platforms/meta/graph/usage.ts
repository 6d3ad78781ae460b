import { Type } from 'typebox';
import { DAY, MINUTE, SECOND } from '../../../core/clock';
import { fits, readJson } from './json';

const NEARLY_SPENT = 95;
const USUAL_REST = 5 * MINUTE;

const Meter = Type.Record(Type.String(), Type.Unknown());
const MetersById = Type.Record(Type.String(), Type.Array(Meter));
const PERCENTAGES = ['call_count', 'total_cputime', 'total_time', 'acc_id_util_pct', 'app_id_util_pct'];
const SINGLE_METERS = ['X-Ad-Account-Usage', 'X-FB-Ads-Insights-Throttle', 'X-Page-Usage', 'X-App-Usage'];

export interface Usage {
  /** How much of the fullest quota is spent. */
  percent: number;
  /** How many milliseconds the next call must wait. */
  rest: number;
}

function percentOf(meter: Record<string, unknown>): number {
  return Math.max(...PERCENTAGES.map((name) => Number(meter[name]) || 0));
}

function restOf(meter: Record<string, unknown>): number {
  const blockedFor = Number(meter.estimated_time_to_regain_access) * MINUTE;
  if (blockedFor > 0) return blockedFor;
  return percentOf(meter) >= NEARLY_SPENT ? Number(meter.reset_time_duration) * SECOND || USUAL_REST : 0;
}

/** What an answer's usage headers say. Any of them may be missing. */
export function usageOf(headers: Headers): Usage {
  const header = (name: string): unknown => readJson(headers.get(name) ?? '{}');
  const byUseCase = header('X-Business-Use-Case-Usage');
  const meters = [
    ...(fits(MetersById, byUseCase) ? Object.values(byUseCase).flat() : []),
    ...SINGLE_METERS.map(header).filter((meter) => fits(Meter, meter)),
  ];
  return { percent: Math.max(0, ...meters.map(percentOf)), rest: Math.min(DAY, Math.max(0, ...meters.map(restOf))) };
}
