import type { BlockValue } from '@clickweir/contract';
import { map } from 'lodash-es';
import { Op, type Sequelize, type Transaction } from 'sequelize';
import { allowlistEntries } from '../../../protection/blocks/model';
import { ValueIndex } from '../../../protection/blocks/value-index';
import { rangeWithout } from '../../../protection/blocks/values';
import { connections, hasLostAccount } from '../../../protection/connections/model';

// One address out of a /24 leaves 8 entries. Out of a /64 it would leave 64, to keep out one household.
const MAX_ENTRIES_OF_A_BLOCK = 32;

/** What the domains on one ad account allow. They share its list, so each one's allowlist wins over all their blocks. */
export class AccountAllowlist {
  private readonly index: ValueIndex<BlockValue>;

  constructor(readonly allowed: BlockValue[]) {
    this.index = new ValueIndex(allowed);
  }

  /** A domain that has lost its access to the account has no say in it. */
  static async load(db: Sequelize, customerId: string, transaction?: Transaction): Promise<AccountAllowlist> {
    const onAccount = { platform: 'google', externalAccountId: customerId, disconnectingSince: null };
    const domainId = (await connections(db).findAll({ where: onAccount, raw: true, transaction }))
      .filter((connection) => !hasLostAccount(connection))
      .map((connection) => connection.domainId);
    return AccountAllowlist.ofDomains(db, domainId, transaction);
  }

  static async ofDomains(db: Sequelize, domainId: string[], transaction?: Transaction): Promise<AccountAllowlist> {
    const where = { domainId, kind: { [Op.ne]: 'device' } };
    return new AccountAllowlist(await allowlistEntries(db).findAll({ where, raw: true, transaction }));
  }

  /** The entries that a block may have: its own value, what is left of it around allowed addresses, or none. */
  entriesFor(block: BlockValue): string[] {
    if (this.allowed.length === 0 || !this.index.overlapping(block)) return [block.value];
    if (this.index.holding(block)) return [];
    const rest = rangeWithout(block.value, ...map(this.index.inside(block), 'value'));
    return rest.length > MAX_ENTRIES_OF_A_BLOCK ? [] : map(rest, 'value');
  }
}
