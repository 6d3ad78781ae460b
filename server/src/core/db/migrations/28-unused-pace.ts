export const unusedPaceSchema = `
select;
`;
