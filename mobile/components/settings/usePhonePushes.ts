import type { PushRefusal } from '@clickweir/contract';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { useQuery } from '@/hooks/useQuery';
import { useUser } from '@/hooks/useUser';
import { CAN_PUSH } from '@/services/push';
import { useAppSelector } from '@/store/hooks';
import { registrationRetried } from '@/store/push/slice';

interface PhonePushes {
  isRegistered: boolean;
  /** What keeps the pushes that the user wants from this phone. */
  obstacle: { name: 'denied' | 'unregistered'; clear: () => void } | null;
  refusal: PushRefusal | null;
}

/** Whether pushes can reach this phone. The user's own switch covers all their phones. */
export function usePhonePushes(): PhonePushes {
  const dispatch = useDispatch();
  const isWanted = useUser().pushEnabled && CAN_PUSH;
  const { permission, registration } = useAppSelector(({ push }) => push);
  const wasAsked = useAppSelector(({ preferences }) => preferences.askedForPush);
  const status = useQuery('getPushStatus', isWanted && registration !== 'pending' ? {} : null).data;
  // The server knows best: it may hold an earlier token, or have dropped one that Expo disowned.
  const isRegistered = status?.registered ?? registration === 'done';

  function findObstacle(): PhonePushes['obstacle'] {
    if (!isWanted || (permission === 'askable' && !wasAsked)) return null;
    if (permission === 'askable' || permission === 'blocked') {
      return { name: 'denied', clear: () => void Linking.openSettings() };
    }
    if (isRegistered || registration === 'pending') return null;
    return { name: 'unregistered', clear: () => dispatch(registrationRetried()) };
  }

  return { isRegistered: isWanted && isRegistered, obstacle: findObstacle(), refusal: status?.refusal ?? null };
}
