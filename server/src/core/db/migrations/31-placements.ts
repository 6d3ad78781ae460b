export const placementsSchema = `
select;
`;
