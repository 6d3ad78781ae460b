import { shareAsync } from 'expo-sharing';
import { ReadableStream } from 'node:stream/web';
import { handOverFile } from '@/services/files';

const mockDisk = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const { WritableStream } = jest.requireActual('node:stream/web');
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create = () => mockDisk.set(this.uri, '');
    writableStream = () =>
      new WritableStream({ write: (chunk) => mockDisk.set(this.uri, mockDisk.get(this.uri) + chunk) });
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const csvResponse = (rows) => ({
  body: ReadableStream.from(rows),
  headers: new Map([['Content-Type', 'text/csv; charset=utf-8']]),
});

beforeEach(() => jest.clearAllMocks());

test('a file is streamed to the cache folder, and then offered in the share sheet', async () => {
  await handOverFile(csvResponse(['ip\n', '203.0.113.9\n']), 'clicks.csv');
  const uri = 'file:///cache/exports/clicks.csv';
  expect(mockDisk.get(uri)).toBe('ip\n203.0.113.9\n');
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a download that breaks off is not shared', async () => {
  function* cutShort() {
    yield 'ip\n';
    throw new Error('connection lost');
  }
  await expect(handOverFile(csvResponse(cutShort()), 'clicks.csv')).rejects.toThrow('connection lost');
  expect(shareAsync).not.toHaveBeenCalled();
});
