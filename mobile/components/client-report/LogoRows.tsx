import type { ReportBrand } from '@clickweir/contract';
import noop from 'lodash/noop';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { LOGO_TYPES, MAX_LOGO_BYTES } from '@/generated/constants';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { chooseFile } from '@/services/pick-file';
import { useAppStore } from '@/store/hooks';
import { mutate } from '@/store/mutate';

/** Shows, picks and removes the logo. */
export function LogoRows({ logo }: Pick<ReportBrand, 'logo'>): ReactNode {
  const { t, errorText } = useTranslation();
  const store = useAppStore();
  const removal = useAnnouncedMutation('deleteReportLogo');
  const [isSending, setIsSending] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function choose(): Promise<void> {
    const file = await chooseFile(MAX_LOGO_BYTES, LOGO_TYPES);
    if (file === 'cancelled') return;
    if (file === 'tooLarge') return setRefusal(errorText({ code: 'bad_logo' }));
    if (file === 'unreadable') return setRefusal(t('blockImport.unreadable'));
    setIsSending(true);
    const outcome = await store.run(() =>
      mutate({ name: 'uploadReportLogo', input: {} }, undefined, { file, onProgress: noop }),
    );
    setIsSending(false);
    setRefusal(outcome.ok ? undefined : errorText(outcome.error));
  }

  return (
    <>
      {!!refusal && <Notice tone="bad" message={refusal} />}
      <RowGroup footer={t('clientReport.brand.hint')}>
        {logo && (
          <View style={styles.paper}>
            <Image
              source={{ uri: logo }}
              aria-label={t('clientReport.brand.logo')}
              resizeMode="contain"
              style={styles.logo}
            />
          </View>
        )}
        <SettingsRow
          icon="upload"
          label={t(logo ? 'clientReport.brand.replace' : 'clientReport.brand.choose')}
          hint={t('clientReport.brand.limits')}
          loading={isSending}
          onPress={choose}
        />
        {logo && (
          <SettingsRow
            destructive
            icon="trash"
            label={t('clientReport.brand.remove')}
            loading={removal.isPending}
            onPress={() => removal.run({})}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // White, as on the report: a dark logo would vanish on the app's own ground.
  paper: { marginVertical: space.md, padding: space.md, borderRadius: radius.control, backgroundColor: palette.text },
  logo: { height: size.control },
});
