import express from 'express';
import { listen, type Listening } from '../../support/listen';
import { dialog } from './dialog';
import { graphApi } from './graph-api';
import { leadPage } from './lead-page';
import { endTokens } from './login';
import { addLead, announce, type PageForm } from './webhook';
import { APP, newId, type Form, type Lead, type Person, type World } from './world';

export { makeAccount, makeAdSet, makeForm, makePage, makePixel } from './records';
export type { PageForm } from './webhook';
export { newId, type Account, type Form, type Page, type Person } from './world';

/** Its `url` shows a page that submits leads. */
export interface MetaStandIn extends World, Listening {
  /** The settings that point the real client here. */
  settings: Record<string, string>;
  /** The consent dialog offers everyone who was added. */
  addPerson(facts: Partial<Person>): Person;
  /** Ends the person's tokens with a subcode of error 190: 463 expired, 460 password changed, 458 app removed. */
  endTokens(person: Person, subcode: number): void;
  /** A lead of which the server is not told. */
  addLead(form: Form, answers: Record<string, string>, facts?: Partial<Lead>): Lead;
  /** Sends the signed webhook for these leads. */
  announce(source: PageForm, leads: Lead[]): Promise<void>;
  /** Adds a lead and announces it. */
  submitLead(source: PageForm, answers: Record<string, string>, facts?: Partial<Lead>): Promise<Lead>;
}

/** Meta's consent dialog, Graph API and webhook sender, refusing what they refuse. */
export async function startMetaStandIn(port = 0): Promise<MetaStandIn> {
  const app = express();
  const listening = await listen(app, port);
  const standIn: MetaStandIn = {
    ...listening,
    people: [],
    tokens: new Map(),
    faults: [],
    calls: [],
    largestPage: 500,
    dataLimits: { rows: Infinity, days: Infinity },
    clock: null,
    webhookUrl: null,
    settings: {
      META_APP_ID: APP.id,
      META_APP_SECRET: APP.secret,
      META_VERIFY_TOKEN: APP.verifyToken,
      META_GRAPH_URL: listening.url,
      META_DIALOG_URL: `${listening.url}/dialog/oauth`,
    },
    addPerson(facts) {
      const id = newId();
      const person = {
        id,
        name: `Advertiser ${id.slice(-6)}`,
        accounts: [],
        pages: [],
        permissions: new Map(),
        ...facts,
      };
      standIn.people.push(person);
      return person;
    },
    endTokens: (person, subcode) => endTokens(standIn, person, subcode),
    addLead: (form, answers, facts) => addLead(standIn, form, answers, facts),
    announce: (source, leads) => announce(standIn, source, leads),
    async submitLead(source, answers, facts) {
      const lead = addLead(standIn, source.form, answers, facts);
      await announce(standIn, source, [lead]);
      return lead;
    },
  };
  app.use(dialog(standIn), graphApi(standIn), leadPage(standIn));
  return standIn;
}
