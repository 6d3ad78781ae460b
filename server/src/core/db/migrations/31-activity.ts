export const activitySchema = `
select 1;
`;
