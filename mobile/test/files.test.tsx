import { ReadableStream } from 'node:stream/web';
import { MAX_IMPORT_BYTES } from '@clickweir/contract';
import { screen } from 'expo-router/testing-library';
import { memoryRoutes } from './support/memory-routes';
import { phone } from './support/phone';
import { press, runApp } from './support/run-app';

const app = runApp();

describe('the file picker', () => {
  test("sends the chosen file's bytes to the import", async () => {
    await app.open('/blocked/import');
    phone.fileToPick = { name: 'offenders.csv', text: '203.0.113.50\r\n' };
    await press('Choose a file');
    expect(screen.getByText('offenders.csv')).toBeVisible();
    await press('Preview import');
    const [{ input }] = app.api.callsTo('importBlocks');
    expect(Buffer.from(input.body).toString()).toBe('203.0.113.50\r\n');
  });

  test('takes nothing when it is cancelled, or when the file is too large', async () => {
    await app.open('/blocked/import');
    await press('Choose a file');
    phone.fileToPick = { name: 'everyone.csv', text: '1'.repeat(MAX_IMPORT_BYTES + 1) };
    await press('Choose a file');
    expect(screen.getByText(/over 1 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview import' })).toBeDisabled();
  });
});

describe('the share sheet', () => {
  async function exportClicks(rows) {
    const headers = new Map([['Content-Type', 'text/csv; charset=utf-8']]);
    memoryRoutes.exportClicks = () => ({ body: ReadableStream.from(rows), headers });
    await app.open('/exports');
    await press(/^Clicks/);
  }

  test('is offered an export that was streamed to the cache folder', async () => {
    await exportClicks(['ip\n', '203.0.113.9\n']);
    expect(phone.shared).toEqual([
      { uri: 'file:///cache/exports/shop.example-clicks-7d.csv', mimeType: 'text/csv', text: 'ip\n203.0.113.9\n' },
    ]);
  });

  test('stays shut when the download breaks off, and the screen says so', async () => {
    function* cutShort() {
      yield 'ip\n';
      throw new Error('connection lost');
    }
    await exportClicks(cutShort());
    expect(phone.shared).toEqual([]);
    expect(screen.getByText('The file could not be saved. Try again.')).toBeOnTheScreen();
  });
});
