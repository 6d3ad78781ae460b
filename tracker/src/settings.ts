const script = document.currentScript as HTMLScriptElement | null;

/** Where this script was loaded from, unless an optimiser has written it into the page. */
export const source = script?.src ? new URL(script.src) : undefined;

/** From a `data-` attribute, or from the script's query where a tag manager drops attributes. */
export function setting(name: 'site' | 'consent' | 'worker'): string | undefined {
  return script?.dataset[name] ?? source?.searchParams.get(name) ?? undefined;
}
