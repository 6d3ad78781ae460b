import type { ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmSheetProps extends Question {
  onAnswer: (confirmed: boolean) => void;
  children?: ReactNode;
}

/** A question with two answers. Screens ask it through `useConfirm`, unless it holds a field. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, destructive, onAnswer, children } = props;
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Sheet visible title={title} footer={buttons} onClose={() => onAnswer(false)}>
      <Text color="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
