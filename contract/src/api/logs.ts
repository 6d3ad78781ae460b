import { Type, type Static } from 'typebox';
import { Count, DomainQuery, Nullable, Timestamp } from '../common';
import { route } from '../route';

export const MAX_LOG_BYTES = 2 * 2 ** 30;

export const LOG_WARNINGS = ['proxy_addresses', 'anonymised_addresses', 'only_other_hosts'] as const;
export type LogWarning = (typeof LOG_WARNINGS)[number];

export const LogImport = Type.Object({
  lines: Type.Integer({ description: 'All but empty lines and headers' }),
  adClicks: Count,
  newClicks: Type.Integer({ description: 'The ad clicks that no source had reported yet' }),
  fakeClicks: Count,
  unreadable: Count,
  unreadableLines: Type.Array(Count, { description: 'The numbers of the first ten' }),
  otherHosts: Type.Integer({ description: "Lines that were skipped as another site's" }),
  tooOld: Type.Integer({ description: 'Lines that were skipped as older than the retention period' }),
  firstClickAt: Nullable(Timestamp),
  lastClickAt: Nullable(Timestamp),
  warnings: Type.Array(Type.Object({ code: Type.Enum(LOG_WARNINGS), message: Type.String() })),
});
export type LogImport = Static<typeof LogImport>;

export const logProblems = {
  unknown_log_format: 422,
  broken_gzip: 422,
} as const;

export const logRoutes = {
  importLog: route({
    method: 'post',
    path: '/logs/import',
    summary: "Store and judge the ad clicks in a web server's access log. The same lines twice add nothing",
    access: 'user',
    needs: 'manager',
    serverKey: true,
    domainFrom: 'query',
    heavy: true,
    query: DomainQuery,
    streams: ['text/plain', 'application/gzip'],
    response: LogImport,
  }),
};
