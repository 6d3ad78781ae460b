import type { Subject } from '../subject';
import { deleteOldConsents } from './consent';
import { finishDisconnect } from './release';
import { connectionHandlers } from './routes';

export const connectionsSubject: Subject = {
  handlers: connectionHandlers,
  jobs: [finishDisconnect, deleteOldConsents],
};
