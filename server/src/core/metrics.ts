import { Registry } from 'prom-client';
import { perServer } from './dependencies';

/** Each module registers its own Prometheus metrics here. */
export const metricsOf = perServer(() => new Registry());
