import { buffers, channel } from 'redux-saga';
import { all, call, fork, put, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { translationFor } from '@/i18n';
import {
  askPushPermission,
  CAN_PUSH,
  dismissPushesOf,
  fetchPushToken,
  onPushReceived,
  preparePushes,
  setBadge,
} from '@/services/push';
import { accessChanged } from '../access/slice';
import { callApi } from '../call-api';
import { isWakeUp } from '../device';
import { dispatchFrom } from '../dispatch-from';
import { onChange, read } from '../effects';
import { preferencesChanged } from '../preferences';
import { readsOutdated } from '../reads/slice';
import { selectDomains, selectLocale, selectUnreadCount, selectUser } from '../selectors';
import type { RootState } from '../state';
import { permissionChanged, registrationChanged } from './slice';

const wantsPushes = (state: RootState): boolean => selectUser(state)?.pushEnabled ?? false;

/** The question comes once, when the first verified domain gives it a point. */
function isTimeToAsk(state: RootState): boolean {
  const hasVerifiedDomain = selectDomains(state)?.some(({ verified }) => verified) ?? false;
  return hasVerifiedDomain && wantsPushes(state) && !state.preferences.askedForPush;
}

/** Runs `work` now, whenever the selected value changes, and on every wake-up. Runs never overlap. */
function* keepUp(selector: (state: RootState) => unknown, work: () => SagaGenerator<void>): SagaGenerator<void> {
  const reasons = channel<true>(buffers.sliding(1));
  yield* takeEvery(isWakeUp, () => reasons.put(true));
  yield* fork(() => onChange(selector, () => put(reasons, true)));
  while (true) {
    yield* work();
    yield* take(reasons);
  }
}

function* isPermitted(): SagaGenerator<boolean> {
  const { t } = translationFor(yield* read(selectLocale));
  let permission = yield* call(preparePushes, t('notifications.title'));
  if (permission === 'askable' && (yield* read(isTimeToAsk))) {
    permission = yield* call(askPushPermission);
    yield* put(preferencesChanged({ askedForPush: true }));
  }
  yield* put(permissionChanged(permission));
  return permission === 'granted';
}

function* tellServer(isOn: boolean): SagaGenerator<boolean> {
  const outcome = isOn
    ? yield* callApi({ name: 'registerPushToken', input: { body: { pushToken: yield* call(fetchPushToken) } } })
    : yield* callApi({ name: 'removePushToken', input: {} });
  return outcome.ok;
}

/** The server keeps the push token with the sign-in, so a new session token needs it again. So does a retry. */
const selectOccasion = ({ session, push }: RootState): string => [session.token, push.retries].join();

function* keepRegistered(): SagaGenerator<void> {
  let told: { occasion: string; isOn: boolean } | undefined;

  function* register(): SagaGenerator<void> {
    try {
      const isOn = (yield* isPermitted()) && (yield* read(wantsPushes));
      const occasion = yield* read(selectOccasion);
      if (told?.occasion === occasion && told.isOn === isOn) return;
      yield* put(registrationChanged('pending'));
      told = (yield* tellServer(isOn)) ? { occasion, isOn } : undefined;
    } catch {
      // There is no push token to be had now. All else works without one, and the next wake-up tries again.
      told = undefined;
    }
    yield* put(registrationChanged(told ? 'done' : 'failed'));
  }

  yield* keepUp((state) => [selectOccasion(state), wantsPushes(state), isTimeToAsk(state)].join(), register);
}

const selectBadge = (state: RootState): number | undefined =>
  state.push.permission === 'granted' ? selectUnreadCount(state) : undefined;

function* showBadge(): SagaGenerator<void> {
  const count = yield* read(selectBadge);
  if (count !== undefined) yield* call(setBadge, count);
}

function* dismissLost({ payload: changes }: ReturnType<typeof accessChanged>): SagaGenerator<void> {
  const lostIds = changes.flatMap(({ domainId, after }) => (after ? [] : domainId));
  yield* call(dismissPushesOf, lostIds);
}

/** Keeps this phone's push token on the server, and the icon's badge equal to the unread count. */
export function* runPush(): SagaGenerator<void> {
  if (!CAN_PUSH) return;
  yield* all([
    keepRegistered(),
    keepUp(selectBadge, showBadge),
    takeEvery(accessChanged, dismissLost),
    dispatchFrom((dispatch) => onPushReceived(() => dispatch(readsOutdated()))),
  ]);
}
