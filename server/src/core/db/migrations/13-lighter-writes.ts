export const lighterWrites = `
-- A trail's marks leave its JSON for a column of 32-bit numbers.
alter table trails alter state drop not null, add marks bytea not null default '';
update trails
   set state = nullif(state::jsonb - 'marks', '{}')::json,
       marks = (select coalesce(string_agg(int4send(number::integer), '' order by nth), '')
                  from jsonb_path_query(state::jsonb, 'strict $.marks[*][*]') with ordinality numbers (number, nth))
 where key <> 0;

-- The fold parses these, and no longer the collector under its lock.
alter table total_changes alter added type json, alter removed type json;
-- Nor does it compress a row that fits its page.
alter table total_changes set (toast_tuple_target = 8160);
`;
