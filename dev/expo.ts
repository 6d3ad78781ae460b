import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

// Without the last, Expo downloads React Native's desktop debugger even when offline.
const NO_OUTSIDE_CALLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Expo's own server, for the web and for a phone on this network. It shares the terminal, for its QR code and keys. */
export function startExpo(port: number, apiUrl: string): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', '--port', String(port)], {
    cwd: new URL('../mobile', import.meta.url),
    env: { ...process.env, ...NO_OUTSIDE_CALLS, CLICKWEIR_API_URL: apiUrl },
    stdio: 'inherit',
  });
}

/** Waits until Expo has bundled the web app once, so that the first page opens quickly. */
export async function warmUp(expo: ChildProcess, appUrl: string): Promise<void> {
  while (expo.exitCode === null && expo.signalCode === null) {
    const page = await fetch(appUrl).then(
      (response) => response.text(),
      () => '',
    );
    const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
    if (bundle) return void (await (await fetch(new URL(bundle, appUrl))).arrayBuffer());
    await sleep(300);
  }
}
