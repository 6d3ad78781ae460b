import { plainText } from '../plain-text';

export const plainValuesSchema = `
alter table list_values add column plain_value text collate "C" generated always as (${plainText('value')}) stored;
-- Its condition always holds. It keeps a planner without statistics from looking a value or a slot up by this index.
create index list_values_by_name on list_values (domain_id, dimension, plain_value, slot) where plain_value is not null;
`;
