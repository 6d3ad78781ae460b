export const moneyDaysSchema = `
create table money_days (
  domain_id uuid not null,
  day date not null,
  platform text not null,
  savings_micros float8 not null,
  fake_spend_micros float8 not null,
  primary key (domain_id, day, platform)
);
insert into money_days
select domain_id, day, platform, sum(greatest(blocked_clicks, 0) * price), sum(fake_clicks * price)
  from (select *, round(coalesce(cost_micros::float8 / nullif(clicks, 0),
                                 sum(cost_micros::float8) over account / nullif(sum(clicks::float8) over account, 0))) as price
          from (select * from metric_days m
                 where not exists (select from campaigns c where c.domain_id = m.domain_id and c.platform = m.platform
                                      and c.external_id = m.campaign_id and not c.chosen)) metrics
          full join (select domain_id, day, replace(dimension, 'Campaign', '') collate "default" as platform,
                            value collate "default" as campaign_id, fake_clicks, blocked_clicks
                       from daily_totals where dimension in ('googleCampaign', 'metaCampaign')) seen
               using (domain_id, day, platform, campaign_id)
        window account as (partition by domain_id, day, platform)) priced
 where fake_clicks > 0 and price is not null
 group by 1, 2, 3;
`;
