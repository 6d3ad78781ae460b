import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/useCopy';
import { Button } from './Button';
import { Code } from './Code';

/** Code with its copy button below it. */
export function CodeToCopy({ label, children }: { label: string; children: string }): ReactNode {
  const copy = useCopy();
  return (
    <>
      <Code>{children}</Code>
      <Button compact variant="secondary" icon="copy" label={label} onPress={() => copy(children)} />
    </>
  );
}
