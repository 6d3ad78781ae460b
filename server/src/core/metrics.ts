import { Gauge, Registry } from 'prom-client';
import { perServer, type Dependencies } from './dependencies';

/** Each module registers its own Prometheus metrics here. */
export const metricsOf = perServer(() => new Registry());

/** A gauge that is read when Prometheus asks. A failed read gives NaN, as the other metrics then matter most. */
export function addGauge(deps: Dependencies, name: string, help: string, read: () => Promise<number>): Gauge {
  const collect = async (): Promise<void> => gauge.set(await read().catch(() => NaN));
  const gauge = new Gauge({ name, help, collect, registers: [metricsOf(deps)] });
  return gauge;
}
