import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { FactRow } from '@/components/ui/FactRow';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

const SOURCES = [
  { name: 'IP Geolocation by DB-IP', use: 'credits.dbIp', url: 'https://db-ip.com' },
  { name: 'RouteViews', use: 'credits.networks', url: 'https://www.routeviews.org' },
  { name: 'Number Resource Organization', use: 'credits.networks', url: 'https://www.nro.net' },
  { name: 'Unicode CLDR', use: 'credits.cldr', url: 'https://cldr.unicode.org' },
] as const;

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const { dayWithYear, relative, number } = useFormat();
  const networkData = useQuery('getNetworkData', {}, { everyMs: null });
  return (
    <Screen narrow title={t('credits.title')} back="/settings">
      <QueryView query={networkData} skeleton={<SkeletonRows count={3} />}>
        {({ builtInAt, listsUpdatedAt, lists, refresh }) => (
          <RowGroup title={t('settings.about.networkData')} footer={t('credits.note')}>
            <FactRow label={t('credits.builtIn')} value={dayWithYear(builtInAt)} />
            <FactRow
              label={t('credits.lists')}
              value={listsUpdatedAt ? relative(listsUpdatedAt) : t('credits.noLists')}
            />
            {lists.length > 0 && <FactRow label={t('credits.entries')} value={number(sumBy(lists, 'entries'))} />}
            <FactRow label={t('credits.refresh')} value={t(refresh ? 'common.yes' : 'common.no')} />
          </RowGroup>
        )}
      </QueryView>
      <RowGroup title={t('credits.sources')}>
        {SOURCES.map(({ name, use, url }) => (
          <SettingsRow
            key={name}
            label={name}
            hint={t(use)}
            control={<Icon name="external-link" color="faint" size={size.iconSmall} />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </RowGroup>
      <Notice icon="shield-check" message={t('credits.privacy')} />
    </Screen>
  );
}
