import map from 'lodash/map';
import { useState } from 'react';
import { useToast } from '@/components/ui/OverlayProvider';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';

export interface Exclusions {
  /** Resolves to whether the server accepted it. */
  exclude: (values: string[]) => Promise<boolean>;
  undo: (values: string[]) => Promise<void>;
  /** What the last `exclude` added on this domain, until something is undone. */
  latest: string[];
  isPending: boolean;
}

/** Excludes the active domain's placements, and undoes that. A toast tells of a failure. */
export function useExclusions(): Exclusions {
  const { errorText } = useTranslation();
  const toast = useToast();
  const domainId = useActiveDomain().id;
  const excluding = useMutation('excludePlacements');
  const undoing = useAnnouncedMutation('removePlacementExclusions');
  const [latest, setLatest] = useState<{ domainId: string; values: string[] }>();

  async function exclude(values: string[]): Promise<boolean> {
    const outcome = await excluding.run({ body: { domainId, values } });
    if (outcome.ok) setLatest({ domainId, values: map(outcome.data.items, 'value') });
    else toast(errorText(outcome.error), 'bad');
    return outcome.ok;
  }

  async function undo(values: string[]): Promise<void> {
    if (await undoing.run({ body: { domainId, values } })) setLatest(undefined);
  }

  return {
    exclude,
    undo,
    latest: latest?.domainId === domainId ? latest.values : [],
    isPending: excluding.isPending || undoing.isPending,
  };
}
