const script = document.currentScript as HTMLScriptElement | null;
const source = script?.src ? new URL(script.src) : undefined;

/** From a `data-` attribute, or from the script's query where a tag manager drops attributes. */
export function setting(name: 'site' | 'consent' | 'worker'): string | undefined {
  return script?.dataset[name] ?? source?.searchParams.get(name) ?? undefined;
}

/** Beside the script, so that both can be served under any path of the site's own host. */
export const collectorUrl = (): string => new URL('t', source).href;
