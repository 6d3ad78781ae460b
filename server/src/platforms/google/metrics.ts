import { Histogram } from 'prom-client';
import { perServer } from '../../core/dependencies';
import { addGauge, metricsOf } from '../../core/metrics';
import type { Service } from '../../core/module';
import { readUsage } from './quota';

export const googleMetricsOf = perServer((deps) => {
  const quotaLeft = async (): Promise<number> => (await readUsage(deps)).left;
  const help = "Google Ads operations left of the installation's 24-hour quota.";
  const syncDelay = new Histogram({
    name: 'clickweir_sync_delay_seconds',
    help: 'Time from a block being made to Google Ads accepting its exclusion.',
    buckets: [0.25, 0.5, 1, 2, 5, 15, 60, 600, 3600],
    registers: [metricsOf(deps)],
  });
  return { syncDelay, quotaLeft: addGauge(deps, 'clickweir_google_quota_left', help, quotaLeft) };
});

/** Shows the metrics from the start, and not only after the first block. */
export const googleMetricsService: Service = {
  roles: ['api', 'worker'],
  start(deps) {
    googleMetricsOf(deps);
    return { stop: () => Promise.resolve() };
  },
};
