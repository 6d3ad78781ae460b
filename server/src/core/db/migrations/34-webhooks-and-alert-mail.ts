export const webhooksAndAlertMailSchema = `
alter table domains add has_webhooks boolean not null default false;
`;
