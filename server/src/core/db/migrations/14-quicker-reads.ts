export const quickerReads = `
alter table visitors add met_block boolean not null default false;
update visitors v set met_block = true from blocks b
 where b.domain_id = v.domain_id and kind = 'device' and device_fingerprint = value;
update visitors v set met_block = true from blocks b
 where b.domain_id = v.domain_id and ip between host(network)::inet and host(broadcast(network))::inet;
create index visitors_that_met_a_block on visitors (domain_id, last_seen, id) where met_block;

-- Its sign shares a domain's offenders evenly between two statements.
alter table block_spells add offender bigint generated always as (hashinetextended(territory, 0)) stored;
drop index block_spells_served;
create index block_spells_served on block_spells (domain_id, offender)
  include (start_day, end_day, repeats, repeat_days) where not held_out and end_day > start_day;
`;
