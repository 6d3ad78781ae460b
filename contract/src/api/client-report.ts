import { Type, type Static } from 'typebox';
import { closed, DomainQuery, Id, IdParams, Locale, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';
import { Email } from './accounts';
import { MailLinkQuery } from './exports';
import { rangeQuery } from './figures';

export const LOGO_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
export const MAX_LOGO_BYTES = 2 ** 20;
export const MAX_LOGO_SIDE = 6000;
export const MAX_REPORT_RECIPIENTS = 10;

/** What heads the reports of all of a user's domains. */
export const ReportBrand = Type.Object({
  name: Type.String({ description: 'Empty until one is given' }),
  logo: Nullable(Type.String({ description: 'The image as a data URL' })),
});
export type ReportBrand = Static<typeof ReportBrand>;

export const ReportRecipient = Type.Object({
  id: Id,
  email: Type.String(),
  locale: Locale,
  unsubscribed: Type.Boolean({ description: 'Only the recipient can undo this, by the link in a mail' }),
  createdAt: Timestamp,
});
export type ReportRecipient = Static<typeof ReportRecipient>;

export const clientReportProblems = { bad_logo: 422, duplicate_recipient: 409, too_many_recipients: 409 } as const;

const ofBrand = { access: 'user', needs: 'person', response: ReportBrand } as const;
const mailLink = { access: 'public', query: MailLinkQuery, produces: 'text/html' } as const;

export const clientReportRoutes = {
  exportClientReport: route({
    method: 'get',
    path: '/client-report.html',
    summary: "One printable page for the domain's client, by default in the user's language. It names no visitor",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({ ...rangeQuery, locale: Type.Optional(Locale) }),
    produces: 'text/html',
  }),
  getReportBrand: route({
    ...ofBrand,
    method: 'get',
    path: '/report-brand',
    summary: 'The name and logo on client reports',
  }),
  updateReportBrand: route({
    ...ofBrand,
    method: 'patch',
    path: '/report-brand',
    summary: 'Set the name on client reports',
    body: Type.Object({ name: Type.String({ maxLength: 80 }) }, closed),
  }),
  uploadReportLogo: route({
    ...ofBrand,
    method: 'post',
    path: '/report-brand/logo',
    summary: `Set the logo on client reports: up to 1 MB, and ${MAX_LOGO_SIDE} pixels a side`,
    streams: LOGO_TYPES,
  }),
  deleteReportLogo: route({ ...ofBrand, method: 'delete', path: '/report-brand/logo', summary: 'Remove the logo' }),
  listReportRecipients: route({
    method: 'get',
    path: '/report-recipients',
    summary: "Who gets the domain's client report each month",
    access: 'user',
    needs: 'manager',
    domainFrom: 'query',
    query: Type.Object({ domainId: Id, ...paging }),
    response: Page(ReportRecipient),
  }),
  createReportRecipient: route({
    method: 'post',
    path: '/report-recipients',
    summary: `Mail the client report to an address after each month. A domain may have ${MAX_REPORT_RECIPIENTS}`,
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object({ domainId: Id, email: Email, locale: Type.Optional(Locale) }, closed),
    status: 201,
    response: ReportRecipient,
  }),
  deleteReportRecipient: route({
    method: 'delete',
    path: '/report-recipients/:id',
    summary: 'Stop mailing an address. The links in its mails no longer open reports',
    access: 'user',
    needs: 'manager',
    domainFrom: 'query',
    params: IdParams,
    query: DomainQuery,
  }),
  showMailedReport: route({
    ...mailLink,
    method: 'get',
    path: '/client-report/mailed',
    summary: 'The report behind the link in a monthly mail',
  }),
  showReportSubscription: route({
    ...mailLink,
    method: 'get',
    path: '/client-report/unsubscribe',
    summary: 'The page behind the unsubscribe link in a monthly mail. Opening it changes nothing',
  }),
  unsubscribeFromReport: route({
    ...mailLink,
    method: 'post',
    path: '/client-report/unsubscribe',
    summary: 'Stop the monthly report (RFC 8058 one-click)',
  }),
  resubscribeToReport: route({
    ...mailLink,
    method: 'post',
    path: '/client-report/resubscribe',
    summary: 'Get the monthly report again',
  }),
};
