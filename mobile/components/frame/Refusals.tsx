import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store/hooks';
import { refusalsSeen } from '@/store/queue/slice';

/** Says which queued changes the server refused, and why. It stays until it is dismissed. */
export function Refusals(): ReactNode {
  const { t, errorText } = useTranslation();
  const dispatch = useDispatch();
  const refusals = useAppSelector(({ queue }) => queue.refusals);

  function dismiss(): void {
    dispatch(refusalsSeen(refusals.map(({ change }) => change.id)));
  }

  if (refusals.length === 0) return null;
  return (
    <Sheet
      visible
      title={t('queue.title', { count: refusals.length })}
      footer={<Button label={t('common.ok')} onPress={dismiss} />}
      onClose={dismiss}
    >
      {refusals.map(({ change: { id, name, subject = '' }, error }) => (
        <Notice key={id} tone="bad" title={t(`queue.${name}`, { subject })} message={errorText(error)} />
      ))}
    </Sheet>
  );
}
