import { addDays, dayOf } from '@clickweir/contract';
import type { Command } from 'commander';
import { sortBy } from 'lodash-es';
import { DAY, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import type { WithDependencies } from '../../core/module';
import { connections, type ConnectionRow } from '../../protection/connections/model';
import type { Graph } from './client';
import { accountIdOf, listCampaigns, listInsights } from './graph/ads';
import {
  hasAcceptedTerms,
  isEditable,
  listAdSets,
  listAudiences,
  listPixels,
  validateTargeting,
} from './graph/audiences';
import { GraphError } from './graph/errors';
import { isSubscribed, leadsSince, listForms } from './graph/lead-ads';
import { listDeclinedPermissions } from './graph/login';
import { clientOf, graphOf, personGraph } from './link';
import { pages, type PageRow } from './model';
import { accountGraph } from './pacing';

// Each costs four or more of the limited tier's 60 points.
const AD_SETS_VALIDATED = 3;

/** Runs one step, and prints what it found or why it failed. */
type Step = (what: string, work: () => Promise<string>) => Promise<void>;

const count = async (items: Promise<unknown[]>): Promise<string> => `${(await items).length} read`;

function fail(why: string): never {
  throw new Error(why);
}

async function checkAdSets(graph: Graph, accountId: string, step: Step): Promise<string> {
  const editable = (await listAdSets(graph, accountId)).filter(isEditable);
  // Older ad sets have lower ids, and are the likeliest to be refused.
  const oldest = sortBy(editable, 'id.length', 'id').slice(0, AD_SETS_VALIDATED);
  for (const { id, name = id } of oldest)
    await step(`A dry-run edit of "${name}"`, () => validateTargeting(graph, id).then(() => 'accepted'));
  return `${editable.length} read, ${oldest.length} tried`;
}

async function checkAdAccount(
  deps: Dependencies,
  connection: ConnectionRow,
  accountId: string,
  step: Step,
): Promise<void> {
  const graph = accountGraph(deps, connection, accountId, 'user');
  const today = dayOf(deps.clock.now(), connection.timeZone ?? 'UTC');
  await step('Permissions', async () => {
    const declined = await listDeclinedPermissions(personGraph(deps, connection));
    return declined.length === 0 ? 'all granted' : fail(`Not granted: ${declined.join(', ')}.`);
  });
  await step('Campaigns', () => count(listCampaigns(graph, accountId)));
  await step('Figures since yesterday', () =>
    count(listInsights(graph, accountId, { from: addDays(today, -1), to: today })),
  );
  await step('Pixels', () => count(listPixels(graph, accountId)));
  await step('Audiences', () => count(listAudiences(graph, accountId)));
  await step('Custom audience terms', async () =>
    (await hasAcceptedTerms(graph, accountId)) ? 'accepted' : fail('A person must accept them for this ad account.'),
  );
  await step('Ad sets', () => checkAdSets(graph, accountId, step));
}

async function checkPage(deps: Dependencies, { id, name, tokenSealed }: PageRow, step: Step): Promise<void> {
  const graph = graphOf(deps, tokenSealed);
  await step(`The webhook of "${name}"`, async () =>
    (await isSubscribed(graph, id, clientOf(deps).appId)) ? 'subscribed' : fail('The Page is not subscribed.'),
  );
  await step(`The leads of "${name}"`, async () => {
    const [form] = await listForms(graph, id);
    if (!form) return 'no form to try';
    await leadsSince(graph, form.id, shift(deps.clock.now(), -DAY)).next();
    return 'readable';
  });
}

/** Tries each kind of read, and an edit as a dry run, with the tokens of a connection to that ad account. */
export async function checkAccount(deps: Dependencies, typedId: string, print: (line: string) => void): Promise<void> {
  const accountId = accountIdOf(typedId);
  const where = { platform: 'meta', externalAccountId: accountId, status: 'connected' };
  const connection = await connections(deps.db).findOne({ where, raw: true });
  if (!connection) fail(`No domain has a working connection to ${typedId}. Connect it in the app first.`);

  let failures = 0;
  const step: Step = async (what, work) => {
    const outcome = await work().catch((error: Error) => {
      failures += 1;
      return `FAILED. ${error.message} ${error instanceof GraphError ? error.words : ''}`.trim();
    });
    print(`${what}: ${outcome}`);
  };
  await checkAdAccount(deps, connection, accountId, step);
  for (const page of await pages(deps.db).findAll({ where: { connectionId: connection.id }, raw: true }))
    await checkPage(deps, page, step);
  print('Nothing was changed at Meta.');
  if (failures > 0) fail(`${failures} of the checks failed.`);
}

export function metaCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('meta:check <ad-account-id>')
    .description('read a connected ad account and its Pages, and validate an edit without making it')
    .action((accountId: string) => withDependencies((deps) => checkAccount(deps, accountId, console.log)));
}
