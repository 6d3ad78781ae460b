import { plainText } from '../plain-text';

export const listSumsSchema = `
alter table list_values rename slot to value_id;
alter index list_values_by_slot rename to list_values_by_id;
drop table free_slots;
alter table list_values add column plain_value text collate "C" generated always as (${plainText('value')}) stored;
-- Its condition always holds. It keeps a planner without statistics from looking a value or an id up by this index.
create index list_values_by_name on list_values (domain_id, dimension, plain_value, value_id) where plain_value is not null;
-- The next night counts the values in use.
update total_states set lists = regexp_replace(lists::text, '"free": \\d+, "slots": \\d+', '"inUse": 0', 'g')::jsonb;

-- Only the values of the last 33 days had ids.
insert into list_values (domain_id, dimension, value, value_id)
select domain_id, dimension, value, new_id
  from (select domain_id, dimension, value, value_id,
               coalesce(max(value_id) over list, 0) + row_number() over (list order by value_id nulls first, first_day) as new_id
          from (select domain_id, dimension, value, min(day) as first_day from daily_totals group by 1, 2, 3) used
          left join list_values using (domain_id, dimension, value)
        window list as (partition by domain_id, dimension)) numbered
 where value_id is null;
delete from list_values v
 where not exists (select from daily_totals d where d.domain_id = v.domain_id and d.dimension = v.dimension and d.value = v.value);

truncate running_totals;
alter table running_totals drop sums, add visits integer[] not null, add ad_clicks integer[] not null, add fake_clicks integer[] not null;
alter table running_totals set (fillfactor = 80);
insert into running_totals (domain_id, dimension, chunk, day, visits, ad_clicks, fake_clicks)
select domain_id, dimension, value_id / 128, day,
       array_agg(visits order by value_id), array_agg(ad_clicks order by value_id), array_agg(fake_clicks order by value_id)
  from (select domain_id, dimension, value_id, day, coalesce(sum(visits) over so_far, 0)::integer as visits,
               coalesce(sum(ad_clicks) over so_far, 0)::integer as ad_clicks,
               coalesce(sum(fake_clicks) over so_far, 0)::integer as fake_clicks
          from (select domain_id, dimension, day, generate_series(value_id / 128 * 128, max(max(value_id)) over chunk) as value_id
                  from daily_totals join list_values using (domain_id, dimension, value)
                 group by domain_id, dimension, value_id / 128, day
                window chunk as (partition by domain_id, dimension, value_id / 128 order by day)) cells
          left join (daily_totals join list_values using (domain_id, dimension, value)) using (domain_id, dimension, day, value_id)
        window so_far as (partition by value_id, domain_id, dimension order by day rows unbounded preceding)) running
 group by 1, 2, 3, 4;
delete from daily_totals where dimension not in ('site', 'hour', 'googleCampaign', 'metaCampaign');
`;
