import { WritableStream } from 'node:stream/web';
import { phone } from './phone';

class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  inside = () => [...phone.disk.keys()].filter((uri) => uri.startsWith(this.uri));
  get exists() {
    return this.inside().length > 0;
  }
  delete = () => this.inside().forEach((uri) => phone.disk.delete(uri));
}

class File extends Directory {
  get size() {
    return phone.disk.get(this.uri).length;
  }
  create = () => phone.disk.set(this.uri, '');
  arrayBuffer = async () => Uint8Array.from(Buffer.from(phone.disk.get(this.uri))).buffer;
  writableStream = () =>
    new WritableStream({ write: (chunk) => phone.disk.set(this.uri, phone.disk.get(this.uri) + chunk) });
}

export const fileSystem = { Directory, File, Paths: { cache: { uri: 'file:///cache' } } };

export const sharing = {
  shareAsync: async (uri, { mimeType }) => void phone.shared.push({ uri, mimeType, text: phone.disk.get(uri) }),
};

export const documentPicker = {
  async getDocumentAsync() {
    if (!phone.fileToPick) return { canceled: true, assets: null };
    const { name, text } = phone.fileToPick;
    const uri = `file:///cache/DocumentPicker/${name}`;
    phone.disk.set(uri, text);
    return { canceled: false, assets: [{ name, uri }] };
  },
};
