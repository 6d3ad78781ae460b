import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';

interface TagsRowProps extends Pick<SettingsRowProps, 'label' | 'hint' | 'tone'> {
  tags: string;
  explanation: string;
  caution: string;
  copyLabel: string;
}

/** URL parameters that the user copies into their ad account, with a sheet that says where they go. */
export function TagsRow({ tags, explanation, caution, copyLabel, ...row }: TagsRowProps): ReactNode {
  const copy = useCopy();
  const [isOpen, setOpen] = useState(false);

  async function copyAndClose(): Promise<void> {
    await copy(tags);
    setOpen(false);
  }

  return (
    <>
      <SettingsRow icon="tag" {...row} onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={row.label}
        onClose={() => setOpen(false)}
        footer={<Button icon="copy" label={copyLabel} onPress={copyAndClose} />}
      >
        <Text color="secondary">{explanation}</Text>
        <Code>{tags}</Code>
        <Text variant="small">{caution}</Text>
      </Sheet>
    </>
  );
}
