import { createStore } from '@/store';
import { REFRESH_EVERY_MS } from '@/store/reads/saga';
import { keyOfRead, readAsked, readUnwatched, readWatched } from '@/store/reads/slice';
import { answerSelector } from '@/store/selectors';
import { startSession } from '@/store/session/actions';
import { MemoryApi } from './memory-api';
import { phone } from './phone';

/** Lets this much time go by, and everything that is ready run. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Gives each test a new phone with the app's store running on it, signed in to the in-memory API. */
export function runStore() {
  let stop = () => undefined;
  const app = {
    api: null,
    records: null,
    store: null,
    state: () => app.store.getState(),
    async restart() {
      stop();
      app.store = createStore(app.api);
      stop = app.store.start();
      await pass();
    },
    async signIn(records = app.records) {
      await app.store.run(() => startSession(app.api.signIn(records)));
      await pass();
    },
    /** Asks for a route as a visible screen does. */
    async watch(name, input = { query: { domainId: app.records.domains[0].id } }, everyMs = REFRESH_EVERY_MS) {
      const key = keyOfRead({ name, input });
      const watch = { name, input, key, everyMs };
      app.store.dispatch(readWatched(watch));
      await pass();
      return {
        shown: () => answerSelector(watch)(app.state()),
        entry: () => app.state().reads[key],
        leave: () => app.store.dispatch(readUnwatched(watch)),
        ask(awaited = 'refresh') {
          app.store.dispatch(readAsked({ key, awaited }));
          return pass();
        },
      };
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers();
    await phone.reset();
    app.api = new MemoryApi();
    app.records = app.api.addUser('owner@shop.example');
    await app.restart();
    await app.signIn();
  });
  afterEach(() => stop());
  return app;
}
