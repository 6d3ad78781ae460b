import type { Trouble } from '@clickweir/contract';
import type { Href } from 'expo-router';
import { installScreen } from '@/components/setup/install-address';

const domainScreen = (id: string): Href => ({ pathname: '/domains/[id]', params: { id } });

/** Where each of a domain's troubles is put right. */
export const REMEDIES: Record<Exclude<Trouble, 'fraudSpike'>, (domainId: string) => Href> = {
  connectionExpired: () => '/connect',
  accountProblem: () => '/connect',
  workerDown: () => '/blocked?state=pending',
  trackerQuiet: domainScreen,
  logQuiet: domainScreen,
  listFull: () => '/exclusions',
  syncFailed: () => '/blocked?state=failed',
  googleFailing: () => '/blocked',
  proxyMisconfigured: domainScreen,
  quotaSpent: () => '/blocked',
  leadsStopped: () => '/meta/pages',
  metaUnprotected: () => '/meta/protection',
  unverified: installScreen,
  notConnected: () => '/connect',
  autoBlockOff: () => '/settings',
  serverKeyExposed: domainScreen,
  figuresStale: () => '/connect',
};
