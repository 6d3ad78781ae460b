export const heartbeatClockSchema = `
select;
`;
