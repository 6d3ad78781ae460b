export const optionalDomainAndLocaleSchema = `
alter table idempotency_keys alter domain_id drop not null;
alter table mail_challenges alter locale drop not null;
`;
