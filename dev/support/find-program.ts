import { existsSync } from 'node:fs';
import path from 'node:path';

/** Debian keeps servers in /usr/sbin, which is not on an ordinary user's `PATH`. */
export function findProgram(name: string): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  return folders.map((folder) => path.join(folder, name)).find((candidate) => existsSync(candidate));
}
