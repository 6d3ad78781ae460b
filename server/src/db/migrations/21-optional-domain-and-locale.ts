export const optionalDomainAndLocaleSchema = `
select;
`;
