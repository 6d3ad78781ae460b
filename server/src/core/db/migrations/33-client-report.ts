export const clientReportSchema = `
select;
`;
