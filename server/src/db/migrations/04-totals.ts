export const totalsSchema = `select 1`;
