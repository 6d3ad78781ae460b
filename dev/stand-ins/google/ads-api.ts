import express, { Router, type Request, type RequestHandler } from 'express';
import type { Account } from './account';
import { uploadAdjustments, type AdjustmentsRequest } from './adjustments';
import { AdsError, VERSION } from './errors';
import { mutateExclusions, type MutateRequest } from './exclusions';
import { errorOfFault, sendError, sendFault, takeFault } from './faults';
import { search, type SearchRequest } from './search';
import type { CallKind, Person, World } from './world';

type AdsRequest = Request<{ id?: string }, unknown, (SearchRequest & MutateRequest & AdjustmentsRequest) | undefined>;

function authenticate({ accessTokens, behaviours }: World, request: AdsRequest): Person {
  const grant = accessTokens.get(request.get('Authorization')?.replace(/^Bearer /, '') ?? '');
  if (!grant?.hasAdsScope) throw new AdsError('authenticationError.OAUTH_TOKEN_INVALID');
  if (grant.expiresAt <= Date.now()) throw new AdsError('authenticationError.OAUTH_TOKEN_EXPIRED');
  if (grant.person.accounts.length === 0) throw new AdsError('authenticationError.NOT_ADS_USER');
  if (grant.person.refusal?.startsWith('auth')) throw new AdsError(grant.person.refusal);
  if (behaviours.refusesDeveloperToken && request.get('developer-token')) throw new AdsError('headerError.UNKNOWN');
  return grant.person;
}

function reachAccount(person: Person, request: AdsRequest): Account {
  const { id = '' } = request.params;
  const managerId = request.get('login-customer-id');
  if (!/^\d+$/.test(id)) throw new AdsError('requestError.INVALID_CUSTOMER_ID');
  if (managerId !== undefined && !/^\d+$/.test(managerId)) throw new AdsError('headerError.INVALID_LOGIN_CUSTOMER_ID');

  const entrance = person.accounts.find((account) => account.id === (managerId ?? id));
  const { account } = entrance?.family().find((member) => member.account.id === id) ?? {};
  if (!account) throw new AdsError('authorizationError.USER_PERMISSION_DENIED');
  if (['CANCELED', 'CLOSED'].includes(account.status)) throw new AdsError('authorizationError.CUSTOMER_NOT_ENABLED');
  return account;
}

function reachForChange(person: Person, request: AdsRequest): Account {
  const account = reachAccount(person, request);
  if (person.readOnly) throw new AdsError('authorizationError.ACTION_NOT_PERMITTED');
  if (person.refusal) throw new AdsError(person.refusal);
  return account;
}

/** The calls of the Google Ads REST API that Clickweir makes. */
export function adsApi(world: World): Router {
  type Answer = (person: Person, request: AdsRequest, firstError?: AdsError) => object;
  const serve =
    (kind: CallKind, answer: Answer): RequestHandler<{ id?: string }> =>
    (request: AdsRequest, response) => {
      const { query, pageToken, operations } = request.body ?? {};
      const accountId = request.params.id;
      world.calls.push({ kind, accountId, query, operations: pageToken ? 0 : (operations?.length ?? 1) });

      if (world.isRetired) return void response.status(404).send('<!DOCTYPE html><title>Error 404 (Not Found)</title>');
      const fault = takeFault(world, kind, accountId);
      if (fault && !fault.afterApplying && !fault.partial) return sendFault(world, fault, response);
      try {
        const body = answer(authenticate(world, request), request, fault?.partial ? errorOfFault(fault) : undefined);
        if (fault?.afterApplying) sendFault(world, fault, response);
        else response.json(body);
      } catch (error) {
        if (!(error instanceof AdsError)) throw error;
        sendError(world, error, response);
      }
    };

  const listAccounts: Answer = ({ accounts }) => {
    const listed = accounts.filter(({ status }) => world.behaviours.listsCancelledAccounts || status !== 'CANCELED');
    return listed.length > 0 ? { resourceNames: listed.map(({ id }) => `customers/${id}`) } : {};
  };
  const runQuery: Answer = (person, request) => search(world, reachAccount(person, request), request.body ?? {});
  const mutate: Answer = (person, request, firstError) =>
    mutateExclusions(reachForChange(person, request), request.body ?? {}, world.behaviours, firstError);
  const adjust: Answer = (person, request) =>
    uploadAdjustments(reachForChange(person, request), request.body ?? {}, world.clock?.now() ?? new Date());

  return Router()
    .use(express.json({ limit: '10mb' }))
    .get(`/${VERSION}/customers\\:listAccessibleCustomers`, serve('list', listAccounts))
    .post(`/${VERSION}/customers/:id/googleAds\\:search`, serve('search', runQuery))
    .post(`/${VERSION}/customers/:id/customerNegativeCriteria\\:mutate`, serve('mutate', mutate))
    .post(`/${VERSION}/customers/:id\\:uploadConversionAdjustments`, serve('adjust', adjust))
    .all(new RegExp(`^/(?!${VERSION}/)v\\d+/`), (_request, response) => {
      sendError(world, new AdsError('requestError.UNSUPPORTED_VERSION'), response);
    });
}
