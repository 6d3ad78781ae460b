import { Block, DEFAULT_PAGE_SIZE, KeywordStat, routes } from '@clickweir/contract';
import partition from 'lodash/partition';
import remove from 'lodash/remove';
import { sample } from './records';

// What the in-memory API does with one user's records. A route that returns a text refuses with that problem code.

function page(rows, { cursor = 0, limit = DEFAULT_PAGE_SIZE } = {}) {
  const end = Number(cursor) + limit;
  return { items: rows.slice(Number(cursor), end), nextCursor: end < rows.length ? String(end) : null };
}

function one(rows, { params }, answer = (row) => row) {
  const row = rows.find(({ id }) => id === params.id);
  return row ? answer(row) : 'not_found';
}

const unreadOf = ({ notifications }) => notifications.filter(({ read }) => !read);
const countUnread = (records) => ({ unread: unreadOf(records).length });

export const memoryRoutes = {
  getMe: ({ user }) => user,
  updateMe: ({ user }, { body }) => Object.assign(user, body),

  listDomains: ({ domains }, { query }) => page(domains, query),
  createDomain({ domains }, { body }) {
    if (domains.some(({ hostname }) => hostname === body.hostname)) return 'duplicate_domain';
    domains.push(sample(routes.createDomain.response, body));
    return domains.at(-1);
  },
  verifyDomain: ({ domains }, input) => one(domains, input, ({ verified }) => ({ verified })),

  listKeywords: () =>
    sample(
      routes.listKeywords.response,
      page([sample(KeywordStat, { keyword: 'locksmith', adClicks: 40, fakeClicks: 10, fraudRate: 25 })]),
    ),
  listVisitors: ({ visitors }, { query }) => page(visitors, query),
  getVisitor: ({ visitors }, input) => one(visitors, input),

  listBlocks: ({ blocks }, { query }) => page(blocks, query),
  getBlock: ({ blocks }, input) => one(blocks, input),
  createBlock({ blocks }, { body }) {
    if (blocks.some(({ value }) => value === body.value)) return 'duplicate_block';
    blocks.unshift(sample(Block, { ...body, source: 'manual' }));
    return blocks[0];
  },
  blockAddresses({ blocks }, { body: { domainId, addresses } }) {
    const [hidden, added] = partition(addresses, (address) => address.startsWith('10.'));
    blocks.unshift(...added.map((value) => sample(Block, { domainId, value, source: 'manual' })));
    return { added: added.length, waiting: 0, refused: hidden.map((address) => ({ address, code: 'not_public' })) };
  },
  updateBlock: ({ blocks }, input) => one(blocks, input, (block) => Object.assign(block, input.body)),
  deleteBlock: ({ blocks }, input) =>
    one(blocks, input, ({ id }) => ({ ...remove(blocks, { id })[0], syncState: 'removing' })),

  listLeads: ({ leads }, { query }) => page(leads, query),
  getLead: (records, input) =>
    one(records.leads, input, (lead) => ({
      ...lead,
      unreadNotificationId: unreadOf(records).find(({ targetId }) => targetId === lead.id)?.id ?? null,
    })),
  labelLead: ({ leads }, input) => one(leads, input, (lead) => Object.assign(lead, input.body)),

  listNotifications: (records, { query }) => ({ ...page(records.notifications, query), ...countUnread(records) }),
  getUnreadCount: countUnread,
  readNotification: (records, input) =>
    one(records.notifications, input, (notification) => {
      notification.read = true;
      return countUnread(records);
    }),
};
