import type { Permission } from '@clickweir/contract';
import { apiClient, type ApiClient } from './api-client';
import type { SignedInUser } from './installation';

/** The owner invites the user, who accepts. By default they become a manager of all the owner's domains. */
export async function addMember(
  owner: ApiClient,
  user: SignedInUser,
  { role = 'manager', domainIds = null }: Partial<Permission> = {},
): Promise<SignedInUser & { memberId: string }> {
  const { id } = await owner.call('inviteMember', { body: { email: user.user.email, role, domainIds } });
  await user.call('acceptInvitation', { params: { id } });
  return { ...user, memberId: id };
}

/** A client that calls with a new API key of the owner's. */
export async function addApiKey(
  owner: ApiClient,
  serverUrl: string,
  { name = 'Reporting', role = 'manager', domainIds = null }: Partial<Permission> & { name?: string } = {},
): Promise<ApiClient & { keyId: string; token: string }> {
  const { id, token } = await owner.call('createApiKey', { body: { name, role, domainIds } });
  return { ...apiClient(serverUrl, token), keyId: id, token };
}
