export const scoringRoutes = {};
