const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process: (source, path, { transformerConfig: { platform } }) =>
    transformSync(source, {
      loader: LOADERS[extname(path)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    }),
};
