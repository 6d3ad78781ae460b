export const plainValuesSchema = `
select;
`;
