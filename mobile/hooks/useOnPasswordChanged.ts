import { useEffect, useEffectEvent, useState } from 'react';
import { useAppSelector } from '@/store/hooks';

/** Calls back when a change of password is known to have taken effect, which after a lost answer is some time later. */
export function useOnPasswordChanged(callback: () => void): void {
  const changes = useAppSelector(({ session }) => session.passwordChanges);
  const [changesAtMount] = useState(changes);
  const onChanged = useEffectEvent(callback);
  useEffect(() => {
    if (changes > changesAtMount) onChanged();
  }, [changes, changesAtMount]);
}
