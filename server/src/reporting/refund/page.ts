import { printablePage, type Labelled, type PrintablePage, type Table } from '../documents/page';
import type { RefundTexts } from './texts';

interface Summary extends PrintablePage {
  texts: RefundTexts;
  form: Labelled[];
  tables: Table[];
}

export const summaryPage = printablePage<Summary>(
  '.form { display: grid; grid-template-columns: minmax(90px, 1fr) 4fr; gap: 6px 12px }',
  `<p class="brand">Clickweir</p>
<h1>{{texts.title}}</h1>
{{> tiles}}
<h2>{{texts.request}}</h2>
<dl class="form">{{#each form}}<dt>{{label}}</dt><dd>{{value}}</dd>{{/each}}</dl>
{{> chart}}
{{#each tables}}{{> table}}{{/each}}
<section>
<h2>{{texts.notes}}</h2>
<ul>{{#each texts.noteList}}<li>{{this}}</li>{{/each}}</ul>
</section>`,
);
