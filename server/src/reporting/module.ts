import type { Subject } from '../core/module';
import { exportHandlers } from './exports/routes';
import { ledgerHandler } from './ledger/ledger';
import { refundHandlers } from './refund/routes';
import { avoidedSpendHandler } from './savings/avoided-spend';
import { savingsHandler } from './savings/savings';

export const evidenceSubject: Subject = {
  handlers: [savingsHandler, avoidedSpendHandler, ledgerHandler, ...refundHandlers, ...exportHandlers],
};
