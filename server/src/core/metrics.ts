import { Registry } from 'prom-client';
import { perServer } from './dependencies';

/** Each subject registers its own Prometheus metrics here. */
export const metricsOf = perServer(() => new Registry());
