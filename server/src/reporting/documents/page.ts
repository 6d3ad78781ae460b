import type { Locale } from '@clickweir/contract';
import Handlebars from 'handlebars';
import type { Chart } from './chart';

export interface Labelled {
  label: string;
  value: string;
}

export interface Table {
  headings: string[];
  rows: string[][];
  note?: string;
}

/** What the shared parts read. */
export interface PrintablePage {
  locale: Locale;
  texts: Record<'title' | 'chart' | 'adClicks' | 'fakeClicks', string>;
  site: string;
  tiles: (Labelled & { note?: string })[];
  chart: Chart;
  footer: string;
}

const handlebars = Handlebars.create();
handlebars.registerPartial({
  head: `<!doctype html>
<html lang="{{locale}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{{texts.title}} · {{site}}</title>
<style>
@page { margin: 16mm }
body { max-width: 760px; margin: auto; padding: 20px; font: 14px/1.5 system-ui, sans-serif; color: #0d1e3a; background: #fff }
h1 { margin: 0 0 4px; font-size: 24px; line-height: 1.25 }
h2 { margin: 28px 0 8px; font-size: 16px; break-after: avoid }
.brand { margin: 0; font-weight: 700; color: #1a56db }
.quiet, dt, footer { color: #475569 }
dl { margin: 0 } dd { margin: 0; overflow-wrap: anywhere }
.tiles { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 20px }
.tiles div { flex: 1 1 90px; display: flex; flex-direction: column; justify-content: space-between; padding: 10px; border: 1px solid #cbd5e1; border-radius: 10px }
.tiles dt, .tiles .quiet { font-size: 12px } .figure { font-size: 18px; font-weight: 700; white-space: nowrap }
svg { font-size: 12px; fill: #475569 } line { stroke: #cbd5e1 }
.adClicks { fill: #93c5fd } .fakeClicks { fill: #b91c1c } .legend { display: flex; flex-wrap: wrap; gap: 0 16px }
section { break-inside: avoid }
table { width: 100%; margin-top: 28px; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 3px 0 3px 10px; border-bottom: 1px solid #e2e8f0; text-align: right }
th { width: 22%; font-size: 12px; color: #475569; vertical-align: bottom; border-color: #94a3b8 }
th:first-child { width: auto; font-size: 16px; color: inherit }
tr > :first-child { padding-left: 0; text-align: left; overflow-wrap: anywhere }
footer { margin-top: 28px; font-size: 12px }
@media print { body { padding: 0; font-size: 12px } }
</style>`,
  tiles: `<dl class="tiles">{{#each tiles}}<div><dt>{{label}}</dt><dd class="figure">{{value}}</dd>
{{#if note}}<dd class="quiet">{{note}}</dd>{{/if}}</div>{{/each}}</dl>`,
  chart: `<section>
<h2>{{texts.chart}}</h2>
{{#with chart}}<svg viewBox="0 0 720 220" role="img" aria-label="{{../texts.chart}}">
{{#each levels}}<line x1="{{../plot.left}}" x2="{{../plot.right}}" y1="{{y}}" y2="{{y}}"/>
<text x="{{../plot.left}}" y="{{y}}" dx="-6" dy="4" text-anchor="end">{{label}}</text>{{/each}}
{{#each bars}}<rect class="{{kind}}" x="{{x}}" y="{{y}}" width="{{width}}" height="{{height}}"/>{{/each}}
{{#each ticks}}<text x="{{x}}" y="{{../plot.bottom}}" dy="18" text-anchor="middle">{{label}}</text>{{/each}}
</svg>{{/with}}
<p class="quiet legend"><span><svg width="10" height="10" aria-hidden="true"><rect class="adClicks" width="10" height="10"/></svg> {{texts.adClicks}}</span>
<span><svg width="10" height="10" aria-hidden="true"><rect class="fakeClicks" width="10" height="10"/></svg> {{texts.fakeClicks}}</span></p>
</section>`,
  table: `<section><table>
<thead><tr>{{#each headings}}<th scope="col">{{this}}</th>{{/each}}</tr></thead>
<tbody>{{#each rows}}<tr>{{#each this}}<td>{{this}}</td>{{/each}}</tr>
{{/each}}</tbody>
</table>{{#if note}}<p class="quiet">{{note}}</p>{{/if}}</section>`,
});

/**
 * One file without scripts or links, so that it opens, prints and travels as an attachment anywhere. The body may use
 * the partials `tiles`, `chart` and `table`.
 */
export function printablePage<Page extends PrintablePage>(style: string, body: string): (page: Page) => string {
  return handlebars.compile<Page>(`{{> head}}<style>${style}</style>
<main>
${body}
<footer>{{footer}}</footer>
</main>
</html>`);
}
