export const smallerVisitorsSchema = `
select 1;
`;
