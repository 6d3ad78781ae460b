export const webhooksAndAlertMailSchema = `
select 1;
`;
