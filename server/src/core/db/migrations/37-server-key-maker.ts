export const serverKeyMakerSchema = `
select 1;
`;
