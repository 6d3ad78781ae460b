/** Runs `work` so that nothing it throws reaches the host page. */
export function attempt<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Listens in the capture phase, where the site's `stopPropagation` cannot hide an event. */
export function on<Given extends Event>(types: string, listener: (event: Given) => void): void {
  for (const type of types.split(' ')) {
    addEventListener(type, (event) => attempt(() => listener(event as Given)), { capture: true, passive: true });
  }
}

export function after(milliseconds: number, work: () => void): void {
  setTimeout(() => attempt(work), milliseconds);
}
