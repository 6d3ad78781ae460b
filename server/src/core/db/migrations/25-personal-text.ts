export const personalTextSchema = `
select;
`;
