import { Type, type Static } from 'typebox';
import { Count, Nullable, Timestamp } from '../common';
import { route } from '../route';

export const NetworkData = Type.Object({
  builtInAt: Type.String({ format: 'date-time', description: 'The date of the location and ISP data' }),
  listsUpdatedAt: Nullable(Type.String({ format: 'date-time', description: 'The oldest loaded list; null with none' })),
  refresh: Type.Boolean({ description: 'Whether this server downloads the lists by itself' }),
  lists: Type.Array(Type.Object({ name: Type.String(), entries: Count, updatedAt: Timestamp })),
});
export type NetworkData = Static<typeof NetworkData>;

export const networkRoutes = {
  getNetworkData: route({
    method: 'get',
    path: '/network-data',
    summary: 'The age of the data behind locations and network flags',
    access: 'user',
    needs: 'viewer',
    response: NetworkData,
  }),
};
