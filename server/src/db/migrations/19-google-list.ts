export const googleListSchema = `
select;
`;
