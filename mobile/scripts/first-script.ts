import { buildSync } from 'esbuild';
import escapeRegExp from 'lodash/escapeRegExp';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import en from '../i18n/en.json';
import ptBR from '../i18n/pt-BR.json';

interface Texts {
  [name: string]: string | Texts;
}

/** The app's own code in the web build's first script. It is bundled here only to be searched. */
const code = buildSync({
  entryPoints: ['index.web.ts'],
  resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
  external: ['*/rest', '@/generated/*'],
  packages: 'external',
  bundle: true,
  write: false,
  logLevel: 'error',
})
  .outputFiles.map(({ text }) => text)
  .join('\n');

/** The entries whose keys that code mentions. */
export function namedInFirstScript<Value>(entries: Record<string, Value>): Record<string, Value> {
  const words = new Set(code.match(/\w+/g));
  return pick(
    entries,
    Object.keys(entries).filter((key) => words.has(key)),
  );
}

/** Matches the keys that the code can ask for: "tabs.ads" as it stands, and `tabs.${name}` with any name. */
function keyPattern(): RegExp {
  const literals = code.replaceAll(/\$\{[^{}`"]*\}/g, '*').match(/(?<=["`])[\w*]+(\.[\w*]*)+(\$|(?=["`]))/g) ?? [];
  const patterns = literals
    .filter((literal) => /\w/.test(literal))
    .map((literal) => literal.split(/[*$]/).map(escapeRegExp).join('.*'));
  return new RegExp(`^(${patterns.join('|')})$`);
}

/** The texts that the code can show, in each language. */
export function firstTexts(): Record<string, Texts> {
  const wanted = keyPattern();
  function keep(group: Texts, prefix: string): Texts {
    const kept = mapValues(group, (value, name) => {
      if (wanted.test(prefix + name)) return value;
      return typeof value === 'string' ? {} : keep(value, `${prefix}${name}.`);
    });
    return omitBy(kept, isEmpty);
  }
  return mapValues({ en, 'pt-BR': ptBR }, (texts) => keep(texts, ''));
}
