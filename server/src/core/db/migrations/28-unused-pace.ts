export const unusedPaceSchema = `
alter table block_periods drop repeats, drop repeat_days, drop offender;
`;
