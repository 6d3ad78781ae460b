import { parseBlockValue } from '@clickweir/contract/light';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SelectLink } from '@/components/layout/SelectLink';
import { Inline } from '@/components/ui/Inline';
import { TextLink } from '@/components/ui/TextLink';
import { space } from '@/constants/theme';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

interface ListLinksProps<Item> {
  /** The list's search, which goes along to the check if it is an address. */
  search?: string;
  selection: Selection<Item>;
  hasMore: boolean;
}

/** The links above a list of addresses: to check one, and to select some. */
export function ListLinks<Item>({ search = '', ...selecting }: ListLinksProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (selecting.selection.isOn) return <SelectLink {...selecting} />;
  const params = 'value' in parseBlockValue('ip', search) ? { address: search } : {};
  return (
    <Inline spread>
      <TextLink
        label={t('settings.manage.check')}
        onPress={() => router.push({ pathname: '/check', params })}
        style={styles.link}
      />
      <SelectLink {...selecting} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, marginVertical: -space.sm },
});
