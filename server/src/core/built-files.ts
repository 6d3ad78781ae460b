import { createRequire } from 'node:module';
import path from 'node:path';

/** The folder into which `npm run build` writes a sibling workspace, wherever the server was started from. */
export function buildFolderOf(workspace: 'mobile' | 'tracker'): string {
  const manifest = createRequire(import.meta.url).resolve(`@clickweir/${workspace}/package.json`);
  return path.join(path.dirname(manifest), 'dist');
}
