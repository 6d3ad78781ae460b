import { Gauge } from 'prom-client';
import { select } from '../db/sql';
import type { Service } from '../subject';
import { metricsOf } from './metrics';

/** Gauges that are read when Prometheus asks. */
export const processMetrics: Service = {
  roles: ['collector', 'api', 'worker'],
  start(parts) {
    const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
      new Gauge({
        name,
        help,
        registers: [metricsOf(parts)],
        async collect() {
          this.set(await read());
        },
      });

    gauge('process_resident_memory_bytes', 'Memory that this process holds', () => process.memoryUsage.rss());
    gauge('clickweir_job_queue_age_seconds', 'How long the oldest due job has waited', async () => {
      const sql = `select coalesce(extract(epoch from now() - min(run_at)), 0)::float8 as age
                     from graphile_worker.jobs where run_at <= now() and locked_at is null and attempts < max_attempts`;
      // The other metrics matter most while the database is away.
      const [oldest] = await select<{ age: number }>(parts.db, sql).catch(() => []);
      return oldest?.age ?? NaN;
    });
    return { stop: async () => metricsOf(parts).clear() };
  },
};
