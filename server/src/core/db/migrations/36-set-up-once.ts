export const setUpOnceSchema = `
select 1;
`;
