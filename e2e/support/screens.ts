import { readdirSync } from 'node:fs';

/** Every screen of a route group, read from its files so that a new one is tested without being listed. */
export function screensOf(group: string) {
  return readdirSync(new URL(`../../mobile/app/${group}`, import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''))
    .sort();
}
