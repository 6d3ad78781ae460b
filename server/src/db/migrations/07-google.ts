export const googleSchema = `select 1`;
