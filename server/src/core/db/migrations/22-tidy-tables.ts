export const tidyTables = `
alter table trails rename to click_histories;
alter table click_histories rename marks to records;
alter table block_spells rename to block_periods;
alter table block_periods rename territory to scope;
alter table network_file_pieces rename to network_file_chunks;
alter table block_periods drop repeats, drop repeat_days, drop offender;
`;
