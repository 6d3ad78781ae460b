import { Type, type Static } from 'typebox';

export * from './codes';
export * from './words';

export const Reason = Type.Object({
  // Any text, so that an installed app still reads the answers of a server with newer signals.
  code: Type.String(),
  points: Type.Integer({ description: "Negative in the visitor's favour. A visit's points add up to its score" }),
  params: Type.Record(Type.String(), Type.Union([Type.String(), Type.Number()])),
});
export type Reason = Static<typeof Reason>;
