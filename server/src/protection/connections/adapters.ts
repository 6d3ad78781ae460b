import type { Platform } from '@clickweir/contract';
import { requireEnterprise } from '../../accounts/api/access';
import type { UserRow } from '../../accounts/users/model';
import type { Parts } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { googleAdapter } from '../../platforms/google/adapter';
import { metaAdapter } from '../../platforms/meta/adapter';
import type { PlatformAdapter } from './platform';

export function adapterOf(platform: Platform): PlatformAdapter {
  return { google: googleAdapter, meta: metaAdapter }[platform];
}

/** The adapter of a platform that this user's plan includes, and that this server is set up for. */
export function adapterFor(parts: Parts, user: UserRow, platform: Platform): PlatformAdapter {
  if (platform === 'meta') requireEnterprise(user);
  if (!parts[platform]) throw new ApiError('platform_not_set_up');
  return adapterOf(platform);
}
