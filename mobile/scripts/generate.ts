// Writes mobile/generated/: what the app needs but cannot work out on the phone, or not quickly.
import { mkdirSync, writeFileSync } from 'node:fs';
import { countryNames } from './country-names';
import { routeTable } from './route-table';
import { validatorFiles } from './validators';

const files = {
  'countries.json': JSON.stringify(countryNames()),
  'routes.json': JSON.stringify(routeTable()),
  ...validatorFiles(),
};

mkdirSync('generated', { recursive: true });
for (const [name, text] of Object.entries(files)) writeFileSync(`generated/${name}`, text);
