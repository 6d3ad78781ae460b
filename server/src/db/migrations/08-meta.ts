export const metaSchema = `select 1`;
