import { compact } from 'lodash-es';
import type { Finding } from '../../../protection/connections/findings';
import type { HealthCheck } from '../check';

export const checkSetup: HealthCheck = (_deps, { domains }) =>
  domains.flatMap(({ id: domainId, verified, autoBlock, proxyMisconfigured }) =>
    compact<Finding>([
      !verified && { domainId, trouble: 'unverified' },
      !autoBlock && { domainId, trouble: 'autoBlockOff' },
      proxyMisconfigured && { domainId, trouble: 'proxyMisconfigured' },
    ]),
  );
