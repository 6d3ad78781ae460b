export const pushRefusalsSchema = `
select;
`;
