import type { Subject } from '../subject';
import { exportHandlers } from './exports/routes';
import { ledgerHandler } from './ledger';
import { refundHandlers } from './refund/routes';
import { savingsHandler } from './savings';

export const evidenceSubject: Subject = {
  handlers: [savingsHandler, ledgerHandler, ...refundHandlers, ...exportHandlers],
};
