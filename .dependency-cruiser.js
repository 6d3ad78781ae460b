/** The server's floors, lowest first. Each lists its folders, which may import only those before them. */
const FLOORS = {
  core: ['db', 'mail', 'jobs', 'http'],
  accounts: ['users', 'activity', 'domains', 'notifications', 'keys', 'team', 'api'],
  protection: [
    'network',
    'scoring',
    'traffic',
    'connections',
    'blocks',
    'leads',
    'rollups',
    'placements',
    'all-domains',
    'erasure',
    'collect',
    'conversions',
    'logs',
  ],
  platforms: ['google', 'meta'],
  reporting: [
    'health',
    'figures',
    'visitors',
    'ledger',
    'savings',
    'backtests',
    'exports',
    'documents',
    'mailings',
    'refund',
    'client-report',
    'alerts',
    'webhooks',
    'operations',
  ],
};

function inOrder(parent, folders) {
  const anyOf = (names) => `^${parent}/(${names.join('|')})/`;
  const unlisted = {
    name: 'listed-folders-only',
    comment: `Give a new folder of ${parent} its place in FLOORS.`,
    from: {},
    to: { path: `^${parent}/[^/]+/`, pathNot: anyOf(folders) },
  };
  const upwards = folders.slice(0, -1).map((folder, index) => ({
    name: 'no-import-from-above',
    from: { path: anyOf([folder]) },
    to: { path: anyOf(folders.slice(index + 1)) },
  }));
  return [unlisted, ...upwards];
}

const rules = [
  { name: 'no-circle-of-files', from: {}, to: { circular: true } },
  { name: 'no-circle-of-folders', scope: 'folder', from: { path: '^server/src/' }, to: { circular: true } },
  { name: 'no-import-of-the-top', from: { path: '^server/src/[^/]+/' }, to: { path: '^server/src/[^/]+$' } },
  { name: 'platforms-only-by-their-interface', from: { path: '/reporting/' }, to: { path: '/src/platforms/' } },
  ...inOrder('server/src', Object.keys(FLOORS)),
  ...Object.entries(FLOORS).flatMap(([floor, folders]) => inOrder(`server/src/${floor}`, folders)),
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    includeOnly: '^(server|contract|tracker)/src/',
    exclude: '\\.test\\.ts$',
    tsPreCompilationDeps: true,
  },
};
