import { memoryUsage } from 'node:process';
import { readBacklog } from '../../core/jobs/backlog';
import { addGauge, metricsOf } from '../../core/metrics';
import type { Service } from '../../core/module';

export const processMetrics: Service = {
  roles: ['collector', 'api', 'worker'],
  start(deps) {
    addGauge(deps, 'process_resident_memory_bytes', 'Memory that this process holds', async () => memoryUsage.rss());
    const queueAge = async (): Promise<number> => (await readBacklog(deps.db)).jobSeconds;
    addGauge(deps, 'clickweir_job_queue_age_seconds', 'How long the oldest due job has waited', queueAge);
    return { stop: async () => metricsOf(deps).clear() };
  },
};
