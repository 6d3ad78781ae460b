import type { Lead } from '@clickweir/contract';
import { omit } from 'lodash-es';
import { DataTypes } from 'sequelize';
import { defineModel } from '../db/model';
import type { ContactKeys } from './score/score-lead';

/** A lead outlives its connection, so that disconnecting loses neither it nor its label. */
export interface LeadRow extends Omit<Lead, 'name' | 'fields' | 'receivedAt'>, ContactKeys {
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

const NAME_LENGTH = 120;

function nameOf({ answers }: LeadRow): string | null {
  const [name] = ['name', 'email', 'phone']
    .map((wanted) => answers.flatMap(({ kind, values }) => (kind === wanted ? values.slice(0, 1) : [])))
    .map((parts) => parts.join(' ').trim())
    .filter(Boolean);
  return name ? [...name].slice(0, NAME_LENGTH).join('') : null;
}

export function presentLead(row: LeadRow): Lead {
  return {
    ...omit(row, 'campaignId', 'notified', 'createdAt', 'nameKey', 'emailKey', 'phoneKey'),
    name: nameOf(row),
    fields: Object.fromEntries(row.answers.map(({ key, values }) => [key, values.join(', ')])),
    receivedAt: row.createdAt.toISOString(),
  };
}
