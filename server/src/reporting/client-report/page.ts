import type { ReportBrand } from '@clickweir/contract';
import { printablePage, type PrintablePage, type Table } from '../documents/page';
import type { ClientTexts } from './texts';

interface ClientPage extends PrintablePage {
  texts: ClientTexts;
  brand: ReportBrand;
  dates: string;
  isClean: boolean;
  tables: Table[];
  actions: string[];
}

// On paper a name keeps to one line, so that the longest report still fits one page.
export const clientPage = printablePage<ClientPage>(
  `@page { size: A4; margin: 12mm 14mm }
main { overflow-wrap: anywhere }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 14px; margin-bottom: 14px; padding-bottom: 10px; border-bottom: 2px solid }
header img { max-width: 200px; max-height: 48px } .brand { flex: 1 1 140px; font-size: 16px; color: inherit }
h2, footer { margin-top: 18px } p { margin: 4px 0 } ul { margin: 0; padding-left: 18px }
.tiles { margin-top: 12px } .tiles div { flex-basis: 105px; justify-content: start } th + th { white-space: nowrap }
.sources { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr)); gap: 10px 28px }
table { margin: 0; table-layout: fixed } th, td { padding-block: 2px } th { width: 19% } th:first-child { font-size: 1em }
@media screen and (max-width: 500px) { svg { font-size: 20px; overflow: visible } }
@media print {
body { font-size: 11px; line-height: 1.4 } h1 { font-size: 22px } h2 { margin: 14px 0 6px; font-size: 14px } th { font-size: 1em }
.tiles div { flex-basis: 0; padding: 8px } .figure { font-size: 16px } .tiles dt, .tiles .quiet, footer { font-size: 10px }
td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
}`,
  `<header>{{#with brand}}{{#if logo}}<img src="{{logo}}" alt="">{{/if}}<p class="brand">{{name}}</p>{{/with}}</header>
<h1>{{texts.title}}</h1>
<p><b>{{site}}</b> · {{dates}}</p>
<p class="quiet">{{texts.intro}}</p>
{{> tiles}}
{{> chart}}
{{#if isClean}}<p>{{texts.noneFound}}</p>{{/if}}
{{#if tables}}<h2>{{texts.worst}}</h2><div class="sources">{{#each tables}}{{> table}}{{/each}}</div>{{/if}}
<section><h2>{{texts.done}}</h2><ul>{{#each actions}}<li>{{this}}</li>{{/each}}</ul></section>`,
);
