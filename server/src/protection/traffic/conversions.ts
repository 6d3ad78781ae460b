import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';

export interface ConversionRow {
  domainId: string;
  /** The visit that it is credited to. */
  sessionId: string;
  /** That of the hit which reported it. */
  id: string;
  convertedAt: Date;
}

export const conversions = defineModel<ConversionRow>('conversions', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  sessionId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.UUID, primaryKey: true },
  convertedAt: DataTypes.DATE,
});
