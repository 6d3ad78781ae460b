export const investigationSchema = `
select;
`;
