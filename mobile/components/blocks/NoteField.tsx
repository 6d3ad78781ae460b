import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_BLOCK_NOTE } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

/** Why something is blocked, in the user's own words. */
export function NoteField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('allowlist.note')}
      placeholder={t('blocks.note.example')}
      maxLength={MAX_BLOCK_NOTE}
      enterKeyHint="done"
      {...props}
    />
  );
}
