import type { ApiRequest } from '@/services/api';
import { blockOverlays } from './blocks';
import { connectionOverlays } from './connections';
import { conversionOverlays } from './conversions';
import { domainOverlays } from './domains';
import { integrationOverlays } from './integrations';
import { leadOverlays } from './leads';
import { memberOverlays } from './members';
import { notificationOverlays } from './notifications';
import type { Change, Overlays } from './overlay';

export type { Change };

type AnyOverlay = (answer: unknown, change: Change, asked: unknown) => unknown;

const overlays: Overlays = {
  ...blockOverlays,
  ...connectionOverlays,
  ...conversionOverlays,
  ...domainOverlays,
  ...integrationOverlays,
  ...leadOverlays,
  ...memberOverlays,
  ...notificationOverlays,
};

/** A read's data as it looks once the change has taken effect. */
export function withChange({ name, input, data }: ApiRequest & { data?: unknown }, change: Change): unknown {
  const overlay = overlays[change.name]?.[name] as AnyOverlay | undefined;
  return overlay && data !== undefined ? overlay(data, change, input) : data;
}

export function withChanges(read: ApiRequest & { data?: unknown }, changes: Change[]): unknown {
  return changes.reduce((data, change) => withChange({ ...read, data }, change), read.data);
}
