export const scoringSchema = `select 1`;
