export const clicksSchema = `
select;
`;
