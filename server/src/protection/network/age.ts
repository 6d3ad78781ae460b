import type { NetworkData } from '@clickweir/contract';
import { min, partition } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { builtInDate } from './data';
import { isLocationData, SOURCES, type Source } from './lists/sources';
import { networkFiles } from './lists/store';

export async function describeNetworkData({ db, settings }: Dependencies): Promise<NetworkData> {
  const files = await networkFiles(db).findAll({ order: ['name'] });
  const dateOf = (source: Source): Date | undefined => files.find(({ name }) => name === source.name)?.updatedAt;
  const [locationSources, listSources] = partition(SOURCES, isLocationData);
  const locationsAt = Math.min(...locationSources.map((source) => (dateOf(source) ?? builtInDate()).getTime()));
  return {
    builtInAt: new Date(locationsAt).toISOString(),
    listsUpdatedAt: min(listSources.map(dateOf))?.toISOString() ?? null,
    refresh: settings.NETWORK_LISTS_REFRESH === 'on',
    lists: files.map(({ name, entries, updatedAt }) => ({ name, entries, updatedAt: updatedAt.toISOString() })),
  };
}
