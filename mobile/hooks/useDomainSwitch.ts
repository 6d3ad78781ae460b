import type { Domain } from '@clickweir/contract';
import { useState } from 'react';
import { useAnnouncedMutation } from './useAnnouncedMutation';
import { useMay } from './useMay';

/** A switch for one of a domain's settings. It moves at once, and moves back with the reason if the save fails. */
export function useDomainSwitch(
  domain: Domain,
  setting: 'autoBlock' | 'autoExcludePlacements' | 'holdout' | 'shareVerdict',
): { value: boolean; onChange?: (value: boolean) => void } {
  const { run } = useAnnouncedMutation('updateDomain');
  const mayChange = useMay('updateDomain', domain.id);
  // With its domain, because a list reuses this row for another one as it scrolls.
  const [saving, setSaving] = useState<{ id: string; value: boolean }>();

  async function save(value: boolean): Promise<void> {
    const wanted = { id: domain.id, value };
    setSaving(wanted);
    await run({ params: { id: domain.id }, body: { [setting]: value } });
    setSaving((latest) => (latest === wanted ? undefined : latest));
  }

  return {
    value: saving?.id === domain.id ? saving.value : domain[setting],
    onChange: mayChange ? (value) => void save(value) : undefined,
  };
}
