export const serverLogsSchema = `
select;
`;
