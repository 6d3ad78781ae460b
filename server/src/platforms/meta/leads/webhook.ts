import { MetaId } from '@clickweir/contract';
import express from 'express';
import { groupBy, sortBy } from 'lodash-es';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Op } from 'sequelize';
import { Type } from 'typebox';
import { handle } from '../../../accounts/handler';
import type { Dependencies } from '../../../core/dependencies';
import { ApiError } from '../../../core/http/problem';
import { hashToken } from '../../../core/secrets';
import { metaClientOf } from '../client';
import { fits, readJson } from '../graph/json';
import { pages } from '../model';
import { deliveries, fetchLeads, type DeliveryRow } from './deliveries';
import { enqueueForPage } from './page-job';

type Announced = Pick<DeliveryRow, 'pageId' | 'externalId' | 'formId'>;

// Meta sends up to 1,000 updates at once, of about 300 bytes each.
const readBytes = promisify(express.raw({ limit: '2mb', type: () => true, inflate: false }));

const Update = Type.Object({ object: Type.Literal('page'), entry: Type.Array(Type.Unknown()) });
const Entry = Type.Object({ id: MetaId, changes: Type.Array(Type.Unknown()) });
const LeadChange = Type.Object({
  field: Type.Literal('leadgen'),
  value: Type.Object({ leadgen_id: MetaId, page_id: Type.Optional(MetaId), form_id: Type.Optional(MetaId) }),
});

function isSame(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(given)), Buffer.from(hashToken(expected)));
}

/** Whatever else the update holds is passed over, since refusing it would only make Meta send it again. */
function leadsIn(update: unknown): Announced[] {
  const entries = fits(Update, update) ? update.entry.filter((entry) => fits(Entry, entry)) : [];
  return entries.flatMap(({ id, changes }) =>
    changes
      .filter((change) => fits(LeadChange, change))
      .map(({ value }) => ({
        pageId: value.page_id ?? id,
        externalId: value.leadgen_id,
        formId: value.form_id ?? null,
      })),
  );
}

/** Notes each lead for every connection that takes its Page. Rows go in one order, so two deliveries cannot deadlock. */
function storeAnnounced(deps: Dependencies, announced: Announced[]): Promise<void> {
  const { db, clock } = deps;
  const byPage = groupBy(sortBy(announced, 'externalId'), 'pageId');
  const times = { attempts: 0, announcedAt: clock.now(), dueAt: clock.now() };
  return db.transaction(async (transaction) => {
    const where = { id: Object.keys(byPage), state: { [Op.ne]: 'off' } };
    const takers = await pages(db).findAll({ where, order: ['connectionId', 'id'], raw: true, transaction });
    for (const { connectionId, id: pageId } of takers) {
      const rows = (byPage[pageId] ?? []).map((lead) => ({ ...lead, ...times, connectionId }));
      await deliveries(db).bulkCreate(rows, { ignoreDuplicates: true, returning: false, transaction });
      await enqueueForPage(deps, fetchLeads, { connectionId, pageId }, { transaction });
    }
  });
}

export const webhookHandlers = [
  handle('verifyMetaWebhook', ({ settings: { META_VERIFY_TOKEN } }, { query, response }) => {
    const isMeta = META_VERIFY_TOKEN && isSame(query['hub.verify_token'] ?? '', META_VERIFY_TOKEN);
    if (!isMeta || query['hub.mode'] !== 'subscribe') throw new ApiError('wrong_verify_token');
    return void response.type('text').send(query['hub.challenge']);
  }),

  handle('receiveMetaWebhook', async (deps, { request, response }) => {
    const signature = request.get('X-Hub-Signature-256');
    const meta = metaClientOf(deps);
    if (!meta || !signature) throw new ApiError('bad_signature');
    await readBytes(request, response);
    const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    const expected = createHmac('sha256', meta.appSecret).update(bytes).digest('hex');
    if (!isSame(signature, `sha256=${expected}`)) throw new ApiError('bad_signature');

    const update = readJson(bytes.toString());
    if (update === undefined) throw new ApiError('malformed_request');
    await storeAnnounced(deps, leadsIn(update));
    response.type('text').send('OK');
  }),
];
