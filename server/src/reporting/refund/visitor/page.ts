import { printablePage, type Labelled, type PrintablePage, type Table } from '../../documents/page';
import type { EvidenceTexts } from './texts';

interface Sheet extends PrintablePage {
  texts: EvidenceTexts;
  dates: string;
  facts: Labelled[];
  reasons: Table;
  clicks: Table;
}

export const evidencePage = printablePage<Sheet>(
  `.facts { display: grid; grid-template-columns: minmax(90px, 1fr) 3fr; gap: 4px 12px }
.clicks section { break-inside: auto } .clicks tr { break-inside: avoid } .clicks table { table-layout: fixed }
.clicks th, .clicks td { width: auto; font-size: 12px; text-align: left; vertical-align: top; white-space: pre-line; overflow-wrap: anywhere }
.clicks th:first-child { width: 22% }`,
  `<p class="brand">Clickweir</p>
<h1>{{texts.title}}</h1>
<p class="quiet">{{site}} · {{dates}}</p>
{{> tiles}}
<h2>{{texts.visitor}}</h2>
<dl class="facts">{{#each facts}}<dt>{{label}}</dt><dd>{{value}}</dd>{{/each}}</dl>
{{#if clicks.rows}}
{{> chart}}
{{#if reasons.rows}}{{> table reasons}}{{/if}}
<div class="clicks">{{> table clicks}}</div>
{{else}}<p>{{texts.noClicks}}</p>{{/if}}
<p class="quiet">{{texts.caveat}}</p>`,
);
