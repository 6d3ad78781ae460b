export const otherHostnamesSchema = `
select 1;
`;
