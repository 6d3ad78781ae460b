module.exports = {
  forbidden: [{ name: 'no-circle-of-files', severity: 'error', from: {}, to: { circular: true } }],
  options: {
    includeOnly: '^(app|components|constants|hooks|i18n|services|store)/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
