import { handle } from '../../accounts/handler';
import { optionalPeriodOf } from '../../core/http/period';
import { conversionChunks, conversionsIn } from '../../protection/conversions/read';
import type { ConversionRow } from '../../protection/traffic/conversions';
import { fileName, sendCsv, type Columns } from './csv';
import { say } from './words';

const answerTo =
  (wanted: string) =>
  ({ answers }: ConversionRow): string | null =>
    answers.find(({ key }) => key === wanted)?.values[0] ?? null;

const COLUMNS: Columns<ConversionRow> = {
  received: ({ createdAt }) => createdAt,
  orderId: ({ orderId }) => orderId,
  amount: ({ valueMicros }) => valueMicros && valueMicros / 1e6,
  currency: ({ currency }) => currency,
  name: answerTo('name'),
  email: answerTo('email'),
  phone: answerTo('phone'),
  message: answerTo('message'),
  fraudScore: ({ fraudScore }) => fraudScore,
  label: ({ label }, locale) => say(label, locale),
  retracted: ({ retraction }) => retraction === 'retracted',
};

export const conversionExportHandlers = [
  handle('exportConversions', (deps, { actor, domain, query, response }) => {
    const { locale } = actor.account;
    const period = optionalPeriodOf(deps, query, domain.reportTimeZone);
    const chunks = conversionChunks(deps.db, conversionsIn(domain.id, period));
    return sendCsv(response, { name: fileName(domain, period, 'conversions.csv'), locale, columns: COLUMNS, chunks });
  }),
];
