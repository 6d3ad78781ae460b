import type { Domain, RouteInput } from '@clickweir/contract';

/** It names the list that was on screen too, so that what another device has changed since then stays. */
export function changeOfHostnames({ id, otherHostnames }: Domain, wanted: string[]): RouteInput<'updateDomain'> {
  return { params: { id }, body: { otherHostnames: wanted, previousHostnames: otherHostnames } };
}
