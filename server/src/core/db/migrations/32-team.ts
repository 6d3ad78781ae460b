export const teamSchema = `
select 1;
`;
