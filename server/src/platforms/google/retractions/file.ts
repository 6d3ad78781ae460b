import moment from 'moment-timezone';
import { Op } from 'sequelize';
import { handle } from '../../../accounts/handler';
import { sendRecords } from '../../../core/http/csv';
import { conversionChunks } from '../../../protection/conversions/read';
import { oldestRetractable } from './outcome';
import { findRetractionSetting } from './setting';

/** As in Google's template, whatever the user's language. */
const HEADINGS = [
  ['Parameters:TimeZone=+0000'],
  ['Order ID', 'Conversion Name', 'Adjustment Time', 'Adjustment Type', 'Adjusted Value', 'Adjusted Value Currency'],
];

/** Those that are retracted already are listed too, since Google ignores a second retraction. */
export const adjustmentFileHandler = handle(
  'exportConversionAdjustments',
  async ({ db, clock }, { domain, response }) => {
    const { setting } = await findRetractionSetting(db, domain.id);
    const time = moment.utc(clock.now()).format('YYYY-MM-DD HH:mm:ss');
    const createdAt = { [Op.gte]: oldestRetractable(clock.now()) };
    await sendRecords(response, {
      name: `${domain.hostname}-conversion-adjustments.csv`,
      headings: HEADINGS,
      chunks: conversionChunks(db, { domainId: domain.id, label: 'fake', orderId: { [Op.ne]: null }, createdAt }),
      recordOf: ({ orderId }) => [orderId, setting?.actionName ?? null, time, 'RETRACT', null, null],
    });
  },
);
