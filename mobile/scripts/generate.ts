// Writes mobile/generated/: what the app needs but cannot work out on the phone, or not quickly.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { constantFiles } from './constants';
import { countryNames } from './country-names';
import { firstTexts } from './first-script';
import { routeTable } from './route-table';
import { validatorFiles } from './validators';
import { zoneNames } from './zone-names';

const routeFiles = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file.replaceAll('\\', '/')}`);

const files = {
  'countries.json': JSON.stringify(countryNames()),
  'zones.json': JSON.stringify(zoneNames()),
  'routes.json': JSON.stringify(routeTable()),
  'route-files.json': JSON.stringify(routeFiles.sort()),
  'first-texts.json': JSON.stringify(firstTexts()),
  ...constantFiles(),
  ...validatorFiles(),
};

mkdirSync('generated', { recursive: true });
for (const [name, text] of Object.entries(files)) {
  const path = `generated/${name}`;
  // A file that is up to date is left alone, because a bundler or a test may be reading it.
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}
