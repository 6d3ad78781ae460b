import { compact, groupBy, maxBy, uniq, uniqBy } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { DomainMap } from '../../../accounts/domains/domain-map';
import { DAY } from '../../../core/clock';
import { select } from '../../../core/db/sql';
import { NO_HISTORY, type LeadHistory } from '../../leads/score/repeats';
import type { ContactKeys } from '../../leads/score/score-lead';
import type { ConversionRow } from '../../traffic/conversions';

type Contact = ContactKeys & Pick<ConversionRow, 'domainId' | 'id' | 'label' | 'createdAt'>;

// Cut off well past the point where it decides anything, so that a flood makes no conversion dearer to score.
const latestWith = (column: string): string =>
  `select earlier.* from unnest($keys::text[]) wanted, lateral (
     select domain_id as "domainId", id, label, converted_at as "createdAt",
            name_key as "nameKey", email_key as "emailKey", phone_key as "phoneKey"
       from conversions where domain_id = $domainId and ${column} = wanted order by converted_at desc limit 20) earlier`;
const EARLIER = `${latestWith('email_key')} union ${latestWith('phone_key')}`;

const keysOf = ({ emailKey, phoneKey }: Contact): string[] => compact([emailKey, phoneKey]);

/** The conversions that share an e-mail address or a phone number with those of a batch. */
export class Contacts {
  private readonly byKey = new DomainMap<string, Contact[]>();

  static async load(db: Sequelize, wanted: Contact[], transaction: Transaction): Promise<Contacts> {
    const contacts = new Contacts();
    for (const [domainId, ofDomain] of Object.entries(groupBy(wanted, 'domainId'))) {
      const keys = uniq(ofDomain.flatMap(keysOf));
      if (keys.length === 0) continue;
      for (const contact of await select<Contact>(db, EARLIER, { domainId, keys }, transaction)) contacts.add(contact);
    }
    return contacts;
  }

  add(contact: Contact): void {
    const { domainId } = contact;
    for (const key of keysOf(contact))
      (this.byKey.get(domainId, key) ?? this.byKey.set(domainId, key, [])).push(contact);
  }

  historyOf(own: Contact): LeadHistory {
    const sharing = keysOf(own).flatMap((key) => this.byKey.get(own.domainId, key) ?? []);
    const earlier = uniqBy(sharing, 'id').filter(({ id }) => id !== own.id);
    const renamed = earlier.filter(({ nameKey, label }) => nameKey && nameKey !== own.nameKey && label !== 'real');
    const labelled = earlier.filter(({ label }) => label !== 'unreviewed');
    return {
      ...NO_HISTORY,
      repeats: earlier.filter(({ createdAt }) => Math.abs(+createdAt - +own.createdAt) < DAY).length,
      otherNames: own.nameKey ? uniqBy(renamed, 'nameKey').length : 0,
      markedFake: maxBy(labelled, 'createdAt')?.label === 'fake',
    };
  }
}
