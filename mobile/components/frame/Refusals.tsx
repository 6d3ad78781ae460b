import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { accessChangesSeen } from '@/store/access/slice';
import { useAppSelector } from '@/store/hooks';
import { refusalsSeen } from '@/store/queue/slice';
import { AccessNotices } from './AccessNotices';

/** Says how the user's access has changed, and which queued changes were refused. It stays until it is dismissed. */
export function Refusals(): ReactNode {
  const { t, errorText } = useTranslation();
  const dispatch = useDispatch();
  const refusals = useAppSelector(({ queue }) => queue.refusals);
  const changes = useAppSelector(({ access }) => access.unseen);

  function dismiss(): void {
    dispatch(accessChangesSeen());
    dispatch(refusalsSeen(refusals.map(({ change }) => change.id)));
  }

  if (refusals.length + changes.length === 0) return null;
  return (
    <Sheet
      visible
      title={changes.length > 0 ? t('access.changed.title') : t('queue.title', { count: refusals.length })}
      footer={<Button label={t('common.ok')} onPress={dismiss} />}
      onClose={dismiss}
    >
      <AccessNotices changes={changes} />
      {refusals.map(({ change: { id, name, subject = '' }, error }) => (
        <Notice key={id} tone="bad" title={t(`queue.${name}`, { subject })} message={errorText(error)} />
      ))}
    </Sheet>
  );
}
