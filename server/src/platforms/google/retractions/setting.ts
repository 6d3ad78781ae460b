import type { Sequelize, Transaction } from 'sequelize';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';
import { findLinkOfDomain, keyOf, type Link } from '../links';

/** It goes with its link, so another ad account starts with retraction off. */
export const retractionSettings = defineModel('google_retraction_settings', {
  connectionId: column.uuid.key(),
  customerId: column.text.key(),
  enabled: column.boolean,
  /** One action only, because a lead and a sale may well have the same number. */
  actionId: column.text,
  actionName: column.text,
  /** The account that owns the action, which may be a manager. */
  ownerId: column.text,
});
export type RetractionSettingRow = RowOf<typeof retractionSettings>;

export async function findRetractionSetting(
  db: Sequelize,
  domainId: string,
  transaction?: Transaction,
): Promise<{ link: Link | null; setting: RetractionSettingRow | null }> {
  const link = await findLinkOfDomain(db, domainId, transaction);
  return {
    link,
    setting: link && (await retractionSettings(db).findOne({ where: keyOf(link), raw: true, transaction })),
  };
}
