import { Gauge } from 'prom-client';
import { readBacklog } from '../../core/jobs/backlog';
import { metricsOf } from '../../core/metrics';
import type { Service } from '../../core/module';

/** Gauges that are read when Prometheus asks. */
export const processMetrics: Service = {
  roles: ['collector', 'api', 'worker'],
  start(deps) {
    const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
      new Gauge({
        name,
        help,
        registers: [metricsOf(deps)],
        async collect() {
          this.set(await read());
        },
      });

    gauge('process_resident_memory_bytes', 'Memory that this process holds', () => process.memoryUsage.rss());
    gauge('clickweir_job_queue_age_seconds', 'How long the oldest due job has waited', () =>
      // The other metrics matter most while the database is away.
      readBacklog(deps.db).then(
        ({ jobSeconds }) => jobSeconds,
        () => NaN,
      ),
    );
    return { stop: async () => metricsOf(deps).clear() };
  },
};
