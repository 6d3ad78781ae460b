import type { Platform } from '@clickweir/contract';
import { requirePlatform } from '../../accounts/api/access';
import type { DomainWithRole } from '../../accounts/domains/roles';
import { declareDependency, type Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import type { PlatformAdapter } from './platform';

export const adaptersOf = declareDependency<Record<Platform, PlatformAdapter>>('the platforms');

/** The adapter of a platform that the domain's plan includes, and that this server is set up for. */
export function adapterFor(deps: Dependencies, domain: DomainWithRole, platform: Platform): PlatformAdapter {
  requirePlatform(domain, platform);
  if (!adaptersOf(deps)[platform].isSetUp(deps)) throw new ApiError('platform_not_set_up');
  return adaptersOf(deps)[platform];
}
