export const conversionsSchema = `
select;
`;
