import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const { stdout } = await promisify(execFile)(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
  cwd: new URL('../mobile', import.meta.url),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, _internal: generated } = JSON.parse(stdout);

it('generates an iOS project with the scene life cycle, without which an iOS 27 build does not launch', async () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

it('lets both phones reach a server on the local network over plain HTTP', () => {
  expect(ios.infoPlist).toMatchObject({
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    NSLocalNetworkUsageDescription: expect.stringContaining('network'),
  });
  expect(generated.modResults.android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});
