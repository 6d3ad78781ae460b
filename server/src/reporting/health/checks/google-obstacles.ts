import { map } from 'lodash-es';
import { readObstacles } from '../../../platforms/google/exclusions/obstacles';
import type { HealthCheck } from '../check';

export const checkGoogleObstacles: HealthCheck = (deps, { domains }) => readObstacles(deps, map(domains, 'id'));
