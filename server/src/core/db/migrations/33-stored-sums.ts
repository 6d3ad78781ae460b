export const storedSumsSchema = `
select 1;
`;
