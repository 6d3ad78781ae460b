import moment from 'moment-timezone';
import { and, Op, type Sequelize, type WhereOptions } from 'sequelize';
import { handle } from '../../accounts/handler';
import { ROWS_PER_READ } from '../../core/db/chunks';
import { pageByCreation } from '../../core/http/paging';
import { optionalPeriodOf } from '../../core/http/period';
import { oldestRetractable } from '../../platforms/google/retractions/outcome';
import { findRetractionSetting } from '../../platforms/google/retractions/setting';
import { conversionsIn } from '../../protection/conversions/routes';
import { conversions, type ConversionRow } from '../../protection/traffic/conversions';
import { sendCsv, sendRecords, type Columns } from './csv';
import { fileName } from './file-name';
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

/** Google reads these in English only. */
const ADJUSTMENT_HEADINGS = [
  ['Parameters:TimeZone=+0000'],
  ['Order ID', 'Conversion Name', 'Adjustment Time', 'Adjustment Type', 'Adjusted Value', 'Adjusted Value Currency'],
];

async function* newestFirst(db: Sequelize, wanted: WhereOptions<ConversionRow>): AsyncGenerator<ConversionRow[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await pageByCreation(
      { cursor, limit: ROWS_PER_READ },
      'DESC',
      ({ after, ...slice }) => conversions(db).findAll({ where: and(wanted, after), ...slice, raw: true }),
    );
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export const conversionExportHandlers = [
  handle('exportConversions', (deps, { user: { locale }, domain, query, response }) => {
    const period = optionalPeriodOf(deps, query, domain.reportTimeZone);
    const chunks = newestFirst(deps.db, conversionsIn(domain.id, period));
    return sendCsv(response, { name: fileName(domain, period, 'conversions.csv'), locale, columns: COLUMNS, chunks });
  }),

  handle('exportConversionAdjustments', async ({ db, clock }, { domain, response }) => {
    const { setting } = await findRetractionSetting(db, domain.id);
    const time = moment.utc(clock.now()).format('YYYY-MM-DD HH:mm:ss');
    const createdAt = { [Op.gte]: oldestRetractable(clock.now()) };
    await sendRecords(response, {
      name: fileName(domain, undefined, 'conversion-adjustments.csv'),
      locale: 'en',
      headings: ADJUSTMENT_HEADINGS,
      chunks: newestFirst(db, { domainId: domain.id, label: 'fake', orderId: { [Op.ne]: null }, createdAt }),
      recordOf: ({ orderId }) => [orderId, setting?.actionName ?? null, time, 'RETRACT', null, null],
    });
  }),
];
