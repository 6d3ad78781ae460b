import type { Module } from '../core/module';
import { queueDigests, sendDigest } from './alerts/digest/jobs';
import { unsubscribeHandlers } from './alerts/digest/unsubscribe';
import { checkAlerts } from './alerts/episodes';
import { alertMailSubscriptions, queueAlertMails, sendAlertMail } from './alerts/mail/jobs';
import { alertMailHandlers } from './alerts/mail/routes';
import { workerWatch } from './alerts/worker-watch';
import { rehearsalHandler } from './backtests/rehearsal';
import { conversionExportHandlers } from './exports/conversions';
import { exportHandlers } from './exports/routes';
import { campaignsHandler } from './figures/campaigns';
import { dashboardHandler } from './figures/dashboard';
import { listHandlers } from './figures/list-routes';
import { overviewHandler } from './figures/overview';
import { placementsHandler } from './figures/placements';
import { reportDaysHandler } from './figures/report-days';
import { installationHandlers } from './health/installation';
import { healthHandler } from './health/read-health';
import { ledgerHandlers } from './ledger/routes';
import { refundHandlers } from './refund/routes';
import { avoidedSpendHandler } from './savings/avoided-spend';
import { savingsHandler } from './savings/savings';
import { visitorHandlers } from './visitors/routes';

export const reportingModule: Module = {
  handlers: [
    healthHandler,
    dashboardHandler,
    campaignsHandler,
    overviewHandler,
    placementsHandler,
    reportDaysHandler,
    savingsHandler,
    avoidedSpendHandler,
    rehearsalHandler,
    ...installationHandlers,
    ...listHandlers,
    ...ledgerHandlers,
    ...refundHandlers,
    ...exportHandlers,
    ...conversionExportHandlers,
    ...visitorHandlers,
    ...unsubscribeHandlers,
    ...alertMailHandlers,
  ],
  jobs: [checkAlerts, queueDigests, sendDigest, queueAlertMails, sendAlertMail],
  subscriptions: alertMailSubscriptions,
  services: [workerWatch],
};
