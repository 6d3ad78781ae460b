import type { ReactNode } from 'react';
import { FactRow } from './FactRow';
import { RowGroup } from './RowGroup';

interface FactsProps {
  title?: string;
  footer?: string;
  facts: [label: string, value: string | false | null | undefined, onPress?: () => void][];
}

/** A card of names and values. Facts without a value are left out. */
export function Facts({ facts, ...group }: FactsProps): ReactNode {
  return (
    <RowGroup {...group}>
      {facts.map(
        ([label, value, onPress]) => !!value && <FactRow key={label} label={label} value={value} onPress={onPress} />,
      )}
    </RowGroup>
  );
}
