import type { MetaPage, MetaPageState } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Toggle, type ToggleProps } from '@/components/ui/Toggle';
import type { Tone } from '@/constants/colors';
import { useTranslation } from '@/hooks/useTranslation';

const TONES: Record<MetaPageState, Tone> = {
  off: 'neutral',
  starting: 'waiting',
  receiving: 'good',
  polling: 'waiting',
  no_access: 'bad',
};

interface PageSwitchProps extends Pick<ToggleProps, 'disabled' | 'onChange'> {
  page: MetaPage;
}

/** Whether a Page's leads are taken, and what stands in their way. */
export function PageSwitch({ page: { name, state, message }, ...toggle }: PageSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="building"
      tone={TONES[state]}
      title={name}
      pills={state === 'off' ? [] : [{ label: t(`meta.pages.states.${state}`), tone: TONES[state] }]}
      accessory={<Toggle label={name} value={state !== 'off'} {...toggle} />}
    >
      {(state === 'polling' || state === 'no_access') && <Text variant="small">{t(`meta.pages.advice.${state}`)}</Text>}
      {!!message && <Text variant="caption">{t('meta.says', { message })}</Text>}
    </ListRow>
  );
}
