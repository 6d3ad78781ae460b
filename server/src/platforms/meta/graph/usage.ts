import { Type } from 'typebox';
import { HOUR, MINUTE, SECOND } from '../../../clock';
import { fits, readJson } from './json';

const NEARLY_SPENT = 95;
const USUAL_REST = 5 * MINUTE;

const Meter = Type.Record(Type.String(), Type.Unknown());
const MetersById = Type.Record(Type.String(), Type.Array(Meter));
const PERCENTAGES = ['call_count', 'total_cputime', 'total_time', 'acc_id_util_pct', 'app_id_util_pct'];

function restOf(meter: Record<string, unknown>): number {
  const blockedFor = Number(meter.estimated_time_to_regain_access) * MINUTE;
  if (blockedFor > 0) return blockedFor;
  const isNearlySpent = PERCENTAGES.some((name) => Number(meter[name]) >= NEARLY_SPENT);
  return isNearlySpent ? Number(meter.reset_time_duration) * SECOND || USUAL_REST : 0;
}

/** How many milliseconds an answer's usage headers ask us to rest. Any of them may be missing. */
export function restAskedBy(headers: Headers): number {
  const header = (name: string): unknown => readJson(headers.get(name) ?? '{}');
  const byUseCase = header('X-Business-Use-Case-Usage');
  const meters = [
    ...(fits(MetersById, byUseCase) ? Object.values(byUseCase).flat() : []),
    ...[header('X-Ad-Account-Usage'), header('X-FB-Ads-Insights-Throttle')].filter((meter) => fits(Meter, meter)),
  ];
  return Math.min(HOUR, Math.max(0, ...meters.map(restOf)));
}
