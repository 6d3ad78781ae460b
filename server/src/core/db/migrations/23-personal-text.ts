const MAIL_ADDRESS = String.raw`[^][\s/?&=#:;,()<>"\\|@]{1,64}(@|%40)(?!\dx\.)([[:alnum:]-]+\.)+[[:alpha:]]{2,}`;
const MEASURES = [
  ...['visits', 'ad_clicks', 'fake_clicks', 'blocked_clicks'],
  ...['denied_clicks', 'blocked_visitors', 'saved_clicks', 'unguarded_clicks'],
];

const masked = (text: string): string => `regexp_replace(${text} collate "default", '${MAIL_ADDRESS}', '[email]', 'g')`;
// The first test is many times quicker, and rules out nearly every row.
const holdsAddress = (text: string): string => `${text} ~ '@|%40' and ${text} collate "default" ~ '${MAIL_ADDRESS}'`;
const maskColumns = (table: string, ...columns: string[]): string =>
  `update ${table} set ${columns.map((name) => `${name} = ${masked(name)}`).join()}
    where ${columns.map(holdsAddress).join(' or ')}`;

export const personalTextSchema = `
${maskColumns('sessions', 'landing_path', 'utm_source', 'utm_medium', 'utm_campaign')};
${maskColumns('clicks', 'keyword', 'ad_network', 'placement')};
update total_changes set added = ${masked('added::text')}::json, removed = ${masked('removed::text')}::json;
insert into daily_totals as stored (domain_id, dimension, day, value, ${MEASURES.join()})
select domain_id, dimension, day, ${masked('value')}, ${MEASURES.map((name) => `sum(${name})`).join()}
  from daily_totals where ${holdsAddress('value')} group by 1, 2, 3, 4
    on conflict (domain_id, dimension, day, value)
    do update set ${MEASURES.map((name) => `${name} = stored.${name} + excluded.${name}`).join()};

-- Erased and expired visitors left their values and places behind.
delete from daily_totals where ${holdsAddress('value')} or visits = 0;
delete from visitor_places p
 where not exists (select from visitors v where v.domain_id = p.domain_id and kind = 'isp' and isp = name)
   and not exists (select from visitors v where v.domain_id = p.domain_id and kind = 'city' and city = name);
alter table domains add places_version integer not null default 0;
`;
