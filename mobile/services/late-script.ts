const RETRY_AFTER_MS = 10_000;

export interface ScriptState<Exports> {
  exports?: Exports;
  /** `replaced`: the server has a newer release, whose files have other names. */
  failure?: 'unreachable' | 'replaced';
}

/** A script of the web build that is fetched after the first, in the shape that `useSyncExternalStore` takes. */
export interface LateScript<Exports> {
  getState: () => ScriptState<Exports>;
  subscribe: (listener: () => void) => () => void;
  /** Starts fetching, which goes on until the script has arrived. */
  fetch: () => void;
  /** Tries again at once. */
  retry: () => void;
}

/** Whether the page that the server hands out now starts with other scripts than this one did. */
async function isReleaseReplaced(): Promise<boolean> {
  const response = await fetch('/', { cache: 'no-store' });
  const page = await response.text();
  const ownScripts = [...document.querySelectorAll('script[defer][src^="/"]')];
  return response.ok && ownScripts.some((script) => !page.includes(script.getAttribute('src') ?? ''));
}

export function lateScript<Exports>(load: () => Promise<Exports>): LateScript<Exports> {
  const listeners = new Set<() => void>();
  let state: ScriptState<Exports> = {};
  let fetching: Promise<void> | undefined;
  let endPause = (): void => undefined;

  function setState(next: ScriptState<Exports>): void {
    state = next;
    for (const listener of listeners) listener();
  }

  function pause(): Promise<void> {
    return new Promise((resolve) => {
      endPause = resolve;
      setTimeout(resolve, RETRY_AFTER_MS);
    });
  }

  async function attempt(): Promise<ScriptState<Exports>> {
    try {
      return { exports: await load() };
    } catch {
      return { failure: (await isReleaseReplaced().catch(() => false)) ? 'replaced' : 'unreachable' };
    }
  }

  async function fetchUntilSettled(): Promise<void> {
    window.addEventListener('online', () => endPause());
    while (true) {
      const paused = pause();
      setState(await attempt());
      if (state.failure !== 'unreachable') return;
      await paused;
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fetch: () => void (fetching ??= fetchUntilSettled()),
    retry() {
      if (state.failure === 'replaced') return window.location.reload();
      setState({});
      endPause();
    },
  };
}
