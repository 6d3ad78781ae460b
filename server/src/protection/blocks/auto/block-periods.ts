import { DataTypes } from 'sequelize';
import { defineModel } from '../../../core/db/model';
import type { Offence } from './offences';

/** A stretch of time for which an offender is blocked, or would be but for the holdout. */
export interface BlockPeriodRow {
  domainId: string;
  scope: string;
  startedAt: Date;
  endsAt: Date;
  heldOut: boolean;
  /** A held-out offender's clicks that its blocks would have prevented. */
  returns: number;
  offences: Offence[];
}

export const blockPeriods = defineModel<BlockPeriodRow>('block_periods', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  scope: { type: DataTypes.CIDR, primaryKey: true },
  startedAt: { type: DataTypes.DATE, primaryKey: true },
  endsAt: DataTypes.DATE,
  heldOut: DataTypes.BOOLEAN,
  returns: DataTypes.INTEGER,
  offences: DataTypes.JSON,
});
