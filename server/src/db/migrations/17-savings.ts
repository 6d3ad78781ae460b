export const savingsSchema = `
select;
`;
