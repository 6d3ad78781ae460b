import type { Permission } from '@clickweir/contract';
import type { UserRow } from './model';

/** Who makes a call. That need not be the owner of the domain, or a person at all. */
export interface Actor {
  kind: 'person' | 'apiKey' | 'serverKey';
  /** The id of the person, of the API key, or of the server key's domain. */
  id: string;
  /** The person's e-mail address, the API key's name, or the hostname of the server key's domain. */
  name: string;
  /** The person's own account, or that of the key's owner. */
  account: UserRow;
  /** What a key may do among its owner's domains. */
  permission?: Permission;
}

export function personActor(user: UserRow): Actor {
  return { kind: 'person', id: user.id, name: user.email, account: user };
}
