export const networkSchema = `select 1`;
