export const sourcesSchema = `
select;
`;
