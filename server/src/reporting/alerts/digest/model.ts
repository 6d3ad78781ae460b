import { DataTypes } from 'sequelize';
import { defineModel } from '../../../core/db/model';

export interface DigestRow {
  userId: string;
  /** The Monday on which the week that it tells of began. */
  week: string;
  /** Of the token in its unsubscribe link. */
  tokenHash: string | null;
  sent: boolean;
}

export const digests = defineModel<DigestRow>('digests', {
  userId: { type: DataTypes.UUID, primaryKey: true },
  week: { type: DataTypes.DATEONLY, primaryKey: true },
  tokenHash: DataTypes.TEXT,
  sent: DataTypes.BOOLEAN,
});
