import { accessLost, becameViewer } from '../../accounts/domains/events';
import type { Module } from '../../core/module';
import { deleteOldConsents } from './consent';
import { deleteUnusedGrant, endGrantsFor } from './end-grants';
import { sendLeftBehindMail } from './left-behind';
import { finishDisconnect } from './release';
import { connectionHandlers } from './routes';
import { checkTokenKeys, tokenKeysService } from './token-keys';

export const connectionsModule: Module = {
  handlers: connectionHandlers,
  jobs: [finishDisconnect, deleteUnusedGrant, deleteOldConsents, checkTokenKeys, sendLeftBehindMail],
  subscriptions: [accessLost.subscribe(endGrantsFor), becameViewer.subscribe(endGrantsFor)],
  services: [tokenKeysService],
};
