import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

export async function pickFile(maxBytes: number): Promise<PickedFile | 'cancelled' | 'tooLarge' | 'unreadable'> {
  try {
    // No filter by type: phones disagree on that of a CSV file.
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return 'cancelled';
    const file = asset.file ?? new File(asset.uri);
    if (file.size > maxBytes) return 'tooLarge';
    return { name: asset.name, bytes: await file.arrayBuffer() };
  } catch {
    return 'unreadable';
  }
}
