import type { Lead } from '@clickweir/contract';
import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';
import type { ContactKeys } from './score/score-lead';

export const DAYS_META_KEEPS_LEADS = 90;

/** A lead outlives its connection, so that disconnecting loses neither it nor its label. */
export interface LeadRow extends Omit<Lead, 'name' | 'fields' | 'receivedAt' | 'unreadNotificationId'>, ContactKeys {
  campaignId: string | null;
  notified: boolean;
  /** When the form was sent. */
  createdAt: Date;
}

export const leads = defineModel<LeadRow, 'id' | 'label' | 'notified'>('leads', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  domainId: DataTypes.UUID,
  connectionId: DataTypes.UUID,
  externalId: DataTypes.TEXT,
  formId: DataTypes.TEXT,
  formName: DataTypes.TEXT,
  campaignId: DataTypes.TEXT,
  source: DataTypes.TEXT,
  organic: DataTypes.BOOLEAN,
  answers: DataTypes.JSONB,
  nameKey: DataTypes.TEXT,
  emailKey: DataTypes.TEXT,
  phoneKey: DataTypes.TEXT,
  fraudScore: DataTypes.SMALLINT,
  reasons: DataTypes.JSONB,
  label: { type: DataTypes.TEXT, defaultValue: 'unreviewed' },
  notified: { type: DataTypes.BOOLEAN, defaultValue: false },
  createdAt: { type: DataTypes.DATE, field: 'received_at' },
});

/** Only the id of an erased lead is kept, so that polling does not bring it back. */
export const erasedLeads = defineModel<{ externalId: string; domainId: string; erasedAt: Date }>('erased_leads', {
  externalId: { type: DataTypes.TEXT, primaryKey: true },
  domainId: { type: DataTypes.UUID, primaryKey: true },
  erasedAt: DataTypes.DATE,
});
