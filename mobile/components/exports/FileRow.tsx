import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { useSaveFile, type FileRequest, type FileRoute } from '@/hooks/useSaveFile';

export const SAVE_ICON = Platform.OS === 'web' ? 'download' : 'share-2';

type FileRowProps<Name extends FileRoute> = FileRequest<Name> &
  Pick<SettingsRowProps, 'icon' | 'tone' | 'label' | 'hint'>;

/** A file that a tap sends to the share sheet on a phone, and downloads in a browser. */
export function FileRow<Name extends FileRoute>({ route, input, fileName, ...row }: FileRowProps<Name>): ReactNode {
  const { save, isPending } = useSaveFile<Name>({ route, input, fileName });
  return <SettingsRow {...row} control={<Icon name={SAVE_ICON} color="accent" />} loading={isPending} onPress={save} />;
}
