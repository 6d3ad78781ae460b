export const serverKeyMakerSchema = `
alter table domains add server_key_made_by uuid;
update domains set server_key_made_by = user_id where server_key_hash is not null;
`;
