import { partition } from 'lodash-es';
import { Type, type Static } from 'typebox';
import { failuresIn, GoogleFailure, Sparse, Status } from './failure';

/** What an exclusion excludes. It has exactly one of these. */
export const Criterion = Sparse({
  ipBlock: Sparse({ ipAddress: Type.String() }),
  placement: Sparse({ url: Type.String() }),
  mobileApplication: Sparse({ appId: Type.String() }),
  youtubeChannel: Sparse({ channelId: Type.String() }),
  youtubeVideo: Sparse({ videoId: Type.String() }),
});
export type Criterion = Static<typeof Criterion>;

export type Operation = { create: Criterion } | { remove: string };

/** The resource name of the entry that was made or removed, or why it was not. */
export type Outcome = string | GoogleFailure;

export const isRemoved = (outcome: Outcome): boolean =>
  typeof outcome === 'string' || outcome.meaning.kind === 'already_gone';

export const MutateAnswer = Sparse({
  results: Type.Array(Sparse({ resourceName: Type.String() })),
  partialFailureError: Status,
});

/** One outcome for each operation. Google may leave a failed one out of the results, and an error without its index. */
export function outcomesOf(
  operations: Operation[],
  { results = [], partialFailureError = {} }: Static<typeof MutateAnswer>,
): Outcome[] {
  const [located, unlocated] = partition(failuresIn(partialFailureError), ({ index }) => index !== undefined);
  const failureAt = new Map(located.map(({ index, failure }) => [index, failure]));
  const unlocatedAgree = new Set(unlocated.map(({ failure }) => failure.meaning.kind)).size === 1;
  const unexplained =
    (unlocatedAgree && unlocated[0]?.failure) || new GoogleFailure('Google gave an operation no result');

  const names = results.flatMap(({ resourceName }) => resourceName ?? []);
  const remaining = names.length === operations.length - failureAt.size ? [...names] : [];
  return operations.map((operation, index) => {
    const failure = failureAt.get(index);
    if (failure) return failure;
    const name = results.length === operations.length ? results[index]?.resourceName : remaining.shift();
    return ('remove' in operation ? names.find((removed) => removed === operation.remove) : name) ?? unexplained;
  });
}
