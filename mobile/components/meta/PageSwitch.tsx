import type { MetaPage, MetaPageState } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { Tone } from '@/constants/colors';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

const TONES: Record<MetaPageState, Tone> = {
  off: 'neutral',
  starting: 'waiting',
  receiving: 'good',
  polling: 'waiting',
  no_access: 'bad',
};

interface PageSwitchProps {
  domainId: string;
  page: MetaPage;
}

/** Whether a Page's leads are taken, and what stands in their way. */
export function PageSwitch({ domainId, page: { id, name, state, message } }: PageSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { run } = useAnnouncedMutation('switchMetaPage');
  const maySwitch = useMay('switchMetaPage', domainId);
  const [wanted, setWanted] = useState<boolean>();

  async function flip(enabled: boolean): Promise<void> {
    setWanted(enabled);
    await run({ params: { id }, body: { domainId, enabled } });
    setWanted(undefined);
  }

  return (
    <ListRow
      icon="building"
      tone={TONES[state]}
      title={name}
      pills={state === 'off' ? [] : [{ label: t(`meta.pages.states.${state}`), tone: TONES[state] }]}
      accessory={
        <Toggle
          label={name}
          value={wanted ?? state !== 'off'}
          disabled={wanted !== undefined}
          onChange={maySwitch ? flip : undefined}
        />
      }
    >
      {(state === 'polling' || state === 'no_access') && (
        <Text variant="small">
          {t(`meta.pages.advice.${state === 'no_access' && message === null ? 'no_login' : state}`)}
        </Text>
      )}
      {!!message && <Text variant="caption">{t('meta.says', { message })}</Text>}
    </ListRow>
  );
}
