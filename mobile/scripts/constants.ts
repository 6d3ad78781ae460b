import { isDeepStrictEqual } from 'node:util';
import * as contract from '@clickweir/contract';

/** A pattern or a set is not, and would be copied as an empty object. */
const isPlainData = (value: unknown): boolean => isDeepStrictEqual(value, JSON.parse(JSON.stringify(value)));

/** The contract's constants, with their types. They stand among its schemas, which take too long to build in the app. */
export function constantFiles(): Record<string, string> {
  const constants = Object.entries(contract).filter(([name, value]) => /^[A-Z\d_]+$/.test(name) && isPlainData(value));
  return {
    'constants.js': constants.map(([name, value]) => `exports.${name} = ${JSON.stringify(value)};\n`).join(''),
    'constants.d.ts': `export { ${constants.map(([name]) => name).join(', ')} } from '@clickweir/contract';\n`,
  };
}
