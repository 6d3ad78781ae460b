export const listSumsSchema = `
select;
`;
