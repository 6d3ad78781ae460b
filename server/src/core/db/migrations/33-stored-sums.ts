const PACKED_TEXTS = [
  'platform',
  'campaign_id',
  'keyword',
  'network',
  'placement',
  'country',
  'device_type',
  'isp',
  'reason',
];

/** Each day of the connected accounts' chosen campaigns, with a click's price. */
const PRICED = `
  with left_accounts as materialized (
    select domain_id, platform, account_index
      from (select f.domain_id, f.platform, f.external_account_id, row_number() over (account order by f.id) - 1 as account_index,
                   coalesce(c.external_account_id, first_value(f.external_account_id) over (account order by f.id desc)) as latest
              from former_accounts f left join connections c on c.domain_id = f.domain_id and c.platform = f.platform
            window account as (partition by f.domain_id, f.platform)) former
     where external_account_id <> latest
  ), counted as (
    select domain_id, platform, day, campaign_id, greatest(sum(fake_clicks), 0) as fake, greatest(sum(saved_clicks), 0) as saved,
           greatest(sum(denied_clicks), 0) as denied, greatest(sum(unguarded_clicks), 0) as unguarded, sum(expected) as expected
      from (select domain_id, replace(dimension, 'Campaign', '') collate "default" as platform, day,
                   substr(value, strpos(value, ':') + 1) collate "default" as campaign_id,
                   case when strpos(value, ':') > 0 then split_part(value, ':', 1) else '0' end collate "default" as account_index,
                   fake_clicks, saved_clicks, denied_clicks, unguarded_clicks, 0 as expected
              from daily_totals where dimension in ('googleCampaign', 'metaCampaign')
            union all
            select domain_id, 'google', day, campaign_id, account_index::text, 0, 0, 0, 0, clicks from expected_days) parts
     where (domain_id, platform, account_index) not in (select domain_id, platform, account_index::text from left_accounts)
     group by 1, 2, 3, 4
  )
  select t.*, c.external_id as known_id, greatest(fake - saved, 0) as spent,
         round(case when c.external_id is not null then cost_micros::float8 / nullif(clicks, 0)
                    else sum(cost_micros::float8) over account / nullif(sum(clicks::float8) over account, 0) end) as price
    from (select * from (select * from metric_days where platform in ('google', 'meta')) metrics
            full join counted using (domain_id, platform, day, campaign_id)) t
    left join campaigns c on c.domain_id = t.domain_id and c.platform = t.platform and c.external_id = t.campaign_id
   where c.chosen is not false
  window account as (partition by t.domain_id, t.platform, t.day)`;

const DAY_SUMS = {
  savings_micros: '(saved + expected) * price',
  fake_spend_micros: 'spent * price',
  clicks: 'clicks',
  impressions: 'impressions',
  conversions: 'conversions',
  cost_micros: 'cost_micros',
  invalid_clicks: 'invalid_clicks',
  savings_clicks: 'saved + expected',
  expected_clicks: 'expected',
  expected_micros: 'expected * price',
  fake_spend_clicks: 'spent',
  denied_clicks: 'denied',
  denied_micros: 'denied * price',
  unguarded_micros: 'unguarded * price',
};
const NEW_COLUMNS = Object.keys(DAY_SUMS)
  .slice(2)
  .map((name) => `add ${name} float8 not null`);
const SUMS = Object.values(DAY_SUMS).map((amount) => `coalesce(sum(${amount}), 0)`);

export const storedSumsSchema = `
-- The ledger reads clicks that have no pack from their rows, so an hourly job can pack those stored so far.
create table click_packs (
  domain_id uuid not null,
  ended_at timestamptz not null,
  started_at timestamptz not null,
  size integer not null,
  times bytea not null,
  verdicts bytea not null,
  id_starts text not null,
  ${PACKED_TEXTS.map((field) => `${field}_values text[] not null, ${field}_positions bytea not null, ${field}_counts bytea not null`).join(', ')},
  ip_values inet[] not null,
  ip_positions bytea not null,
  ip_counts bytea not null,
  primary key (domain_id, ended_at)
);
alter table total_changes add outdates_packs boolean not null default false;

delete from money_days;
alter table money_days ${NEW_COLUMNS.join(', ')};
insert into money_days (domain_id, platform, day, ${Object.keys(DAY_SUMS).join(', ')})
select domain_id, platform, day, ${SUMS.join(', ')} from (${PRICED}) priced
 where clicks is not null or fake + expected + denied > 0
 group by 1, 2, 3;

create table money_lines (
  domain_id uuid not null,
  day date not null,
  platform text not null,
  lines json not null,
  primary key (domain_id, day, platform)
);
insert into money_lines (domain_id, platform, day, lines)
select domain_id, platform, day, json_agg(json_build_array(known_id, price::bigint, spent, saved, expected))
  from (select domain_id, platform, day, known_id, price, sum(spent) as spent, sum(saved + expected) as saved,
               sum(expected) as expected
          from (${PRICED}) priced where fake + expected > 0 group by 1, 2, 3, 4, 5) lines
 group by 1, 2, 3;

-- Reports work a period's figures out themselves until the next update of Savings has stored them.
alter table exclusion_periods add days float8, add days_before integer, add counted_days integer, add expected integer,
  add settled_in text;
drop index exclusion_periods_by_end;
create index exclusion_periods_by_end on exclusion_periods (domain_id, ended_at, listed_at);
create index exclusion_periods_unsettled on exclusion_periods (domain_id) where settled_in is null and clicks_before > 0;
create index exclusion_periods_worst on exclusion_periods (domain_id, expected desc, network, listed_at, ended_at)
 where settled_in is not null and expected > 0;

drop index notifications_unread;
create index notifications_unread on notifications (user_id, target_id) include (domain_id) where not read;
`;
