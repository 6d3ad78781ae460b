export const reportFieldErrors = [] as const;
export const reportRoutes = {};
