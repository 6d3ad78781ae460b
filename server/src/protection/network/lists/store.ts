import { createHash } from 'node:crypto';
import type { Sequelize } from 'sequelize';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import type { Source } from './sources';

export const networkFiles = defineModel('network_files', {
  name: column.text.key(),
  digest: column.text,
  size: column.integer,
  entries: column.integer,
  ipv4Addresses: column.bigint.named('ipv4_addresses'),
  updatedAt: column.timer,
});
type StoredFile = RowOf<typeof networkFiles>;
type Extent = Pick<StoredFile, 'entries' | 'ipv4Addresses'>;

const fileChunks = defineModel('network_file_chunks', {
  name: column.text.key(),
  start: column.integer.key(),
  bytes: column.bytes,
});

const CHUNK_BYTES = 2 ** 20;
const USUAL_SWING = 2;

const digestOf = (file: Buffer): string => createHash('sha256').update(file).digest('hex');

function measure(source: Source, file: Buffer): Extent {
  const dataset = source.read(file);
  if (dataset.entries === 0) throw new Error('it holds no addresses');
  return { entries: dataset.entries, ipv4Addresses: 'ipv4Addresses' in dataset ? dataset.ipv4Addresses : 0 };
}

function checkSwing({ swing = USUAL_SWING }: Source, before: number, after: number, what: string): void {
  if (after > before * swing || after < before / swing) {
    throw new Error(`it has ${after} ${what} where the last good copy has ${before}`);
  }
}

/** Makes a file the copy that every process uses. One that is unreadable, empty or implausible throws instead. */
export async function storeFile(
  { db, clock }: Dependencies,
  source: Source,
  file: Buffer,
  force = false,
): Promise<Extent> {
  const { name } = source;
  const extent = measure(source, file);
  const digest = digestOf(file);
  await db.transaction(async (transaction) => {
    await select(db, 'select pg_advisory_xact_lock(hashtext($name))', { name }, transaction);
    const last = await networkFiles(db).findByPk(name, { transaction });
    if (last && !force) {
      checkSwing(source, last.entries, extent.entries, 'entries');
      checkSwing(source, last.ipv4Addresses, extent.ipv4Addresses, 'IPv4 addresses');
    }
    const row = { name, digest, size: file.length, ...extent, updatedAt: clock.now() };
    await networkFiles(db).upsert(row, { transaction });
    if (last?.digest === digest) return;
    await fileChunks(db).destroy({ where: { name }, transaction });
    for (let start = 0; start < file.length; start += CHUNK_BYTES) {
      const chunk = { name, start, bytes: file.subarray(start, start + CHUNK_BYTES) };
      await fileChunks(db).create(chunk, { returning: false, transaction });
    }
  });
  return extent;
}

/** Null when the file was replaced while it was being read. */
export async function readStoredFile(db: Sequelize, { name, size, digest }: StoredFile): Promise<Buffer | null> {
  const file = Buffer.alloc(size);
  for (let start = 0; start < size; start += CHUNK_BYTES) {
    const chunk = await fileChunks(db).findOne({ where: { name, start }, raw: true });
    chunk?.bytes.copy(file, start);
  }
  return digestOf(file) === digest ? file : null;
}
