import Constants from 'expo-constants';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServerRoot } from '@/components/frame/ServerRoot';
import { MemoryApi, PASSWORD } from './memory-api';
import { phone } from './phone';
import { pass } from './run-store';

export const settle = (ms = 0) => act(() => pass(ms));

export async function happen(event: () => unknown) {
  act(() => void event());
  // A screen asks for its data in an effect, and may move on to another once it has it.
  for (let step = 0; step < 3; step += 1) await settle();
}

export const press = (name: string | RegExp, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));

/** Gives each test a new phone and an in-memory API with one user, and ways to run the whole app on them. */
export function runApp() {
  const app = {
    api: null,
    /** By origin. */
    otherServers: {},
    records: null,
    path: null,
    close: null,
    async launch(initialUrl = '/') {
      const apiAt = (origin) => app.otherServers[origin] ?? app.api;
      const running = renderRouter(
        { appDir: './app', overrides: { _layout: () => <ServerRoot apiAt={apiAt} /> } },
        { initialUrl },
      );
      Object.assign(app, { path: () => running.getPathname(), close: running.unmount });
      await happen(() => undefined);
    },
    async signIn() {
      fireEvent.changeText(screen.getByLabelText('Email'), app.records.user.email);
      fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
      await press('Sign in');
    },
    /** Launches, signs in, and goes from the Dashboard through these screens. */
    async open(...paths: string[]) {
      await app.launch();
      await app.signIn();
      for (const path of paths) await happen(() => router.push(path));
    },
  };

  beforeEach(async () => {
    await phone.reset();
    Constants.expoConfig.extra = { apiUrl: 'https://clickweir.example' };
    app.otherServers = {};
    app.api = new MemoryApi();
    app.records = app.api.addUser('owner@shop.example');
  });
  return app;
}
