import type { Module } from '../../core/module';
import { deleteOldConsents } from './consent';
import { sendLeftBehindMail } from './left-behind';
import { finishDisconnect } from './release';
import { connectionHandlers } from './routes';
import { checkTokenKeys, tokenKeysService } from './token-keys';

export const connectionsModule: Module = {
  handlers: connectionHandlers,
  jobs: [finishDisconnect, deleteOldConsents, checkTokenKeys, sendLeftBehindMail],
  services: [tokenKeysService],
};
