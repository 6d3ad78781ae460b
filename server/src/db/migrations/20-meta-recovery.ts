export const metaRecoverySchema = `
select;
`;
