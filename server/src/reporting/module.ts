import type { Module } from '../core/module';
import { backtestHandlers } from './backtests/routes';
import { conversionExportHandlers } from './exports/conversions';
import { exportHandlers } from './exports/routes';
import { reportDaysHandler } from './figures/report-days';
import { ledgerHandlers } from './ledger/routes';
import { refundHandlers } from './refund/routes';
import { avoidedSpendHandler } from './savings/avoided-spend';
import { savingsHandler } from './savings/savings';
import { visitorHandlers } from './visitors/routes';

export const reportingModule: Module = {
  handlers: [
    reportDaysHandler,
    savingsHandler,
    avoidedSpendHandler,
    ...ledgerHandlers,
    ...refundHandlers,
    ...exportHandlers,
    ...conversionExportHandlers,
    ...backtestHandlers,
    ...visitorHandlers,
  ],
};
