export const alertsSchema = `select 1`;
