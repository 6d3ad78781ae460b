import type { RouteBody } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { FormField } from '@/components/forms/FormField';
import { useTranslation } from '@/hooks/useTranslation';
import { TimeZoneRow } from './TimeZoneRow';

interface Props {
  /** Only a domain's owner may change its hostname. */
  withHostname?: boolean;
  onSubmit: () => void;
}

/** The fields that adding and editing a domain share. */
export function DomainFields({ withHostname = true, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Required<RouteBody<'createDomain'>>>();
  return (
    <>
      {withHostname && (
        <FormField
          control={control}
          name="hostname"
          label={t('domains.form.hostname')}
          hint={t('domains.form.hostnameHint')}
          placeholder={t('domains.form.hostnameExample')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
      )}
      <FormField
        control={control}
        name="displayName"
        label={t('domains.form.displayName')}
        placeholder={t('domains.form.displayNameExample')}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneRow zone={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
