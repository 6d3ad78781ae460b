export const metaProblems = {} as const;
export const metaRoutes = {};
