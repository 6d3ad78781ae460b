import express, { Router } from 'express';
import { escape, uniq } from 'lodash-es';
import { htmlPage } from '../html-page';
import { addLead, announce, type PageForm } from './webhook';
import type { World } from './world';

function formHtml({ page, form }: PageForm): string {
  const fields = form.questions.map(
    ({ key, label }) => `<label>${escape(label)}<input type="text" name="${escape(key)}"></label>`,
  );
  const title = escape(`${form.name} · ${page.name}`);
  return `<form method="post" action="/?form=${form.id}" aria-label="${title}">
    <h2>${title}</h2>${fields.join('')}<button>Submit</button></form>`;
}

/** The stand-in's home page: each open form, to be filled in as someone who tapped a lead ad would. */
export function leadPage(world: World): Router {
  const openForms = (): PageForm[] =>
    uniq(world.people.flatMap(({ pages }) => pages)).flatMap((page) =>
      page.forms.filter(({ status }) => status === 'ACTIVE').map((form) => ({ page, form })),
    );
  const render = (status: string): string =>
    htmlPage('Meta', 'Submit a lead', `<p role="status">${status}</p>${openForms().map(formHtml).join('')}`);

  return Router()
    .get('/', (_request, response) => {
      response.send(render('Try a real contact, then “teste teste”, a mailinator.com address or +55 11 99999-9999.'));
    })
    .post('/', express.urlencoded({ extended: false }), async (request, response) => {
      const source = openForms().find(({ form }) => form.id === request.query.form);
      if (!source) return void response.status(404).send(render('That form is no longer open.'));
      const lead = addLead(world, source.form, request.body as Record<string, string>);
      if (source.page.subscribed) await announce(world, source, [lead]);
      response.send(
        render(source.page.subscribed ? 'Sent to Clickweir.' : 'Kept: no domain takes this Page’s leads yet.'),
      );
    });
}
