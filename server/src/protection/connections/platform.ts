import type { AccountRefusal, AdAccount, ConnectionFault, ConnectionWarning } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import type { Finding } from './findings';
import type { GrantRow } from './grants';
import type { ConnectionRow } from './model';

export interface ConsentRequest {
  state: string;
  redirectUri: string;
  /** The PKCE code verifier, for a platform that takes one. */
  verifier: string;
}

/** What a person's consent yields. */
export type Grant = Pick<GrantRow, 'providerUserId' | 'tokenExpiresAt' | 'declinedPermissions'> & {
  token: string;
};

export const isChoosable = (state: AdAccount['state']): boolean => state === 'active' || state === 'test';

/** An ad account that the token was just seen to reach. */
export interface ReachedAccount {
  /** In the form in which it is stored, whichever way it was typed. */
  externalAccountId: string;
  accountName: string;
  currency: string | null;
  timeZone: string | null;
  managerId?: string | null;
  warnings?: ConnectionWarning[];
  /** Something that stops protection for now, yet is no reason to refuse the account. */
  fault?: ConnectionFault;
}

/**
 * Connecting, choosing an account and disconnecting.
 * `listAccounts`, `inspectAccount` and `leaveAccount` run while a user waits. They throw an `ApiError`:
 * `connection_expired`, `platform_refused` or `platform_unavailable`.
 */
interface Connecting {
  /** Whether this server has the platform's keys. */
  isSetUp(deps: Dependencies): boolean;
  consentUrl(deps: Dependencies, request: ConsentRequest): string;
  /** Gives `scope_missing` when the person withheld a permission without which nothing works. May throw anything. */
  exchangeCode(deps: Dependencies, code: string, request: ConsentRequest): Promise<Grant | 'scope_missing'>;
  /** Every ad account that the token shows, in any order. */
  listAccounts(deps: Dependencies, connection: ConnectionRow): Promise<AdAccount[]>;
  /** Asks the platform itself. The id is the user's text. */
  inspectAccount(deps: Dependencies, connection: ConnectionRow, id: string): Promise<ReachedAccount | AccountRefusal>;
  /** Runs before another account takes the place of the connection's. */
  leaveAccount?(deps: Dependencies, connection: ConnectionRow): Promise<void>;
  /** Queues the platform's work. Runs under the domain's lock after every claim and every choice of account. */
  activate(deps: Dependencies, connection: ConnectionRow, transaction: Transaction): Promise<void>;
  /** Clears what does not cascade from the connection, under the domain's lock, as the connection is deleted. */
  forget?(deps: Dependencies, connection: ConnectionRow, transaction: Transaction): Promise<void>;
  /** Queues fetching anew the tokens that the platform issued under the grant, which has been renewed. */
  renewDerivedTokens?(deps: Dependencies, connection: ConnectionRow, transaction: Transaction): Promise<void>;
  /** Deletes those tokens, as the connection stops using the grant of the person whom they stand for. */
  dropDerivedTokens?(deps: Dependencies, connection: ConnectionRow, transaction: Transaction): Promise<void>;
  /** Ends every token of this one's login. Runs only after that login's last grant is deleted, and may throw. */
  revoke(deps: Dependencies, token: string): Promise<void>;
}

/** Keeping offenders from seeing the ads, and undoing that. */
interface Excluding {
  /** Queues a sync of these domains' blocks to the platform's list. Gives the domains that have such a list. */
  syncBlocks?(deps: Dependencies, domainIds: string[], transaction?: Transaction): Promise<string[]>;
  /** How many of these addresses and ranges get no slot, on a platform that keeps a list of them. */
  countWaiting?(deps: Dependencies, domainId: string, values: string[], transaction?: Transaction): Promise<number>;
  /** What `release` could not take off the platform if it ran now. */
  findLeftBehind(deps: Dependencies, connection: ConnectionRow): Promise<string[]>;
  /** Records that the user wants to disconnect even if some exclusions cannot be removed. */
  acceptLeftBehind?(deps: Dependencies, connection: ConnectionRow): Promise<void>;
  /**
   * Takes our entries off the platform, once `disconnectingSince` is set. It is called again until it gives true:
   * done, or never possible. The connection is then deleted.
   */
  release(deps: Dependencies, connection: ConnectionRow): Promise<boolean>;
}

/** Fetching the account's figures for `storeFigures`, and saying how the platform's work is going. */
interface Reporting {
  /** Queues a fetch. The platform schedules the later ones, at the pace that its limits allow. */
  requestFigures(deps: Dependencies, connection: ConnectionRow, transaction: Transaction): Promise<void>;
  /** Whether a campaign's day that is missing from the figures had none. Otherwise what is stored for it stays. */
  omitsOnlyEmptyDays: boolean;
  /** What is wrong with these connections besides their status, in a number of statements that does not grow with them. */
  findTroubles(deps: Dependencies, connections: ConnectionRow[]): Promise<Finding[]>;
  /** Whether the quota that all accounts share is used up, on a platform that has one. */
  isQuotaSpent?(deps: Dependencies): Promise<boolean>;
}

/** All that the rest of the server knows of an ad platform. */
export type PlatformAdapter = Connecting & Excluding & Reporting;
