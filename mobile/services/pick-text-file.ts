import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface TextFile {
  name: string;
  text: string;
}

/** Lets the user pick a file, and reads it in the encoding that its byte-order mark names. */
export async function pickTextFile(maxBytes: number): Promise<TextFile | 'cancelled' | 'tooLarge' | 'unreadable'> {
  try {
    // No filter by type: phones disagree on that of a CSV file.
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return 'cancelled';
    const file = asset.file ?? new File(asset.uri);
    if (file.size > maxBytes) return 'tooLarge';
    return { name: asset.name, text: legacyHookDecode(new Uint8Array(await file.arrayBuffer())) };
  } catch {
    return 'unreadable';
  }
}
