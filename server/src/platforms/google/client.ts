import { isEmpty } from 'lodash-es';
import { Type, type Static, type TObject, type TSchema } from 'typebox';
import { SECOND } from '../../core/clock';
import { declareDependency } from '../../core/dependencies';
import { matches } from '../../core/http/validate';
import type { Settings } from '../../core/settings';
import { AdjustmentsAnswer, failuresOfAdjustments, type Retraction } from './adjustments';
import { createGoogleAuth, type GoogleAuth } from './auth';
import { asGoogleFailure, failureOfAnswer, GoogleFailure, Sparse } from './failure';
import { MutateAnswer, outcomesOf, type Operation, type Outcome } from './mutate-outcomes';

/** An ad account, and the manager account through which it is reached. */
export interface AccountPath {
  customerId: string;
  managerId: string | null;
}

export interface Query<Row extends TSchema> {
  text: string;
  row: Row;
  /** Google may take much longer over it. */
  isReport?: boolean;
}

/** The Google Ads REST API. Every call fails with a `GoogleFailure`. */
export interface GoogleClient extends GoogleAuth {
  /** The ids of the accounts that the person has direct access to. */
  listCustomers(refreshToken: string): Promise<string[]>;
  /** The rows of every page. */
  search<Row extends TSchema>(refreshToken: string, path: AccountPath, query: Query<Row>): Promise<Static<Row>[]>;
  mutateExclusions(refreshToken: string, path: AccountPath, operations: Operation[]): Promise<Outcome[]>;
  /** Fails as the operation would, and changes nothing. */
  validateExclusion(refreshToken: string, path: AccountPath, operation: Operation): Promise<void>;
  /** For each, why it failed, or null. */
  retractConversions(refreshToken: string, path: AccountPath, rows: Retraction[]): Promise<(GoogleFailure | null)[]>;
}

interface Request<Answer extends TObject> {
  path: string;
  answer: Answer;
  body?: object;
  managerId?: string | null;
  isReport?: boolean;
}

const MAX_PAGES = 1000;
const REPORT_PATIENCE = 6;

const Customers = Sparse({ resourceNames: Type.Array(Type.String({ pattern: '^customers/\\d+$' })) });
const SearchPage = Sparse({
  results: Type.Array(Type.Unknown()),
  nextPageToken: Type.String(),
  fieldMask: Type.Unknown(),
  queryResourceConsumption: Type.Unknown(),
});

/** Since any field may be absent, an object with none but unknown ones would otherwise pass for an empty answer. */
function isAnswer<Answer extends TObject>(schema: Answer, body: unknown): body is Static<Answer> {
  return (
    matches(schema, body) && (isEmpty(body) || Object.keys(body as object).some((key) => key in schema.properties))
  );
}

export function createGoogleClient(settings: Settings, timeout = 10 * SECOND): GoogleClient | null {
  if (!settings.GOOGLE_CLIENT_ID) return null;
  const auth = createGoogleAuth(settings);

  async function send<Answer extends TObject>(accessToken: string, request: Request<Answer>): Promise<Static<Answer>> {
    const { path, answer, body, managerId, isReport } = request;
    const response = await fetch(`${settings.GOOGLE_ADS_URL}/${settings.GOOGLE_ADS_VERSION}/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
        ...(managerId && { 'login-customer-id': managerId }),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(isReport ? timeout * REPORT_PATIENCE : timeout),
    }).catch(() => {
      throw new GoogleFailure('Google gave no answer');
    });
    const received: unknown = await response.json().catch(() => null);
    if (!response.ok) throw failureOfAnswer(response.status, received);
    if (!isAnswer(answer, received)) throw new GoogleFailure('Google gave an unusable answer');
    return received;
  }

  /** A refused access token is renewed once. */
  async function call<Answer extends TObject>(refreshToken: string, request: Request<Answer>): Promise<Static<Answer>> {
    return send(await auth.accessToken(refreshToken), request).catch(async (error: unknown) => {
      if (asGoogleFailure(error).meaning.kind !== 'token_dead') throw error;
      return send(await auth.accessToken(refreshToken, { renew: true }), request);
    });
  }

  function mutate(
    refreshToken: string,
    { customerId, managerId }: AccountPath,
    body: object,
  ): Promise<Static<typeof MutateAnswer>> {
    const path = `customers/${customerId}/customerNegativeCriteria:mutate`;
    return call(refreshToken, { path, managerId, body, answer: MutateAnswer });
  }

  return {
    ...auth,

    async listCustomers(refreshToken) {
      const { resourceNames = [] } = await call(refreshToken, {
        path: 'customers:listAccessibleCustomers',
        answer: Customers,
      });
      return resourceNames.map((name) => name.replace('customers/', ''));
    },

    async search<Row extends TSchema>(refreshToken: string, { customerId, managerId }: AccountPath, query: Query<Row>) {
      const request = { path: `customers/${customerId}/googleAds:search`, managerId, isReport: query.isReport };
      const rows: Static<Row>[] = [];
      let pageToken: string | undefined;
      for (let pages = 0; pages < MAX_PAGES; pages += 1) {
        const body: object = { query: query.text, pageToken };
        const { results = [], nextPageToken } = await call(refreshToken, { ...request, body, answer: SearchPage });
        for (const row of results) {
          if (!matches(query.row, row)) throw new GoogleFailure('Google gave an unusable row');
          rows.push(row);
        }
        if (!nextPageToken) return rows;
        if (nextPageToken === pageToken) break;
        pageToken = nextPageToken;
      }
      throw new GoogleFailure("Google's pages had no end");
    },

    async mutateExclusions(refreshToken, path, operations) {
      return outcomesOf(operations, await mutate(refreshToken, path, { operations, partialFailure: true }));
    },

    async validateExclusion(refreshToken, path, operation) {
      await mutate(refreshToken, path, { operations: [operation], validateOnly: true });
    },

    async retractConversions(refreshToken, { customerId, managerId }, rows) {
      const path = `customers/${customerId}:uploadConversionAdjustments`;
      const body = { conversionAdjustments: rows, partialFailure: true };
      return failuresOfAdjustments(
        rows,
        await call(refreshToken, { path, managerId, body, answer: AdjustmentsAnswer }),
      );
    },
  };
}

/** Null when Google is not set up on this server. */
export const googleClientOf = declareDependency<GoogleClient | null>('the Google client');
