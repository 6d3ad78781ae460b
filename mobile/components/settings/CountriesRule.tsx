import xor from 'lodash/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { Flag } from '@/components/ui/Flag';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { namesOfCountry } from '@/i18n/country-names';
import { COUNTRY_CODES } from '@/i18n/format';

interface CountriesRuleProps {
  countries: string[] | null;
  onChange?: (countries: string[] | null) => void;
}

/** The countries that the advertiser serves. The rule is on for as long as one is chosen. */
export function CountriesRule({ countries, onChange }: CountriesRuleProps): ReactNode {
  const { t, locale } = useTranslation();
  const { country } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const options = useMemo(() => {
    const alphabet = new Intl.Collator(locale);
    const named = COUNTRY_CODES.map((value) => ({
      value,
      label: country(value),
      otherNames: namesOfCountry(value),
      leading: <Flag country={value} />,
    }));
    return named.sort((one, other) => alphabet.compare(one.label, other.label));
  }, [country, locale]);

  function toggle(code: string): void {
    const chosen = xor(countries, [code]).sort();
    onChange?.(chosen.length > 0 ? chosen : null);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="map-pin"
          label={t('rules.countries.label')}
          hint={t('rules.countries.hint')}
          value={countries !== null || isPicking}
          onChange={onChange && ((isOn) => (isOn ? setIsPicking(true) : onChange(null)))}
        />
        {countries && (
          <SettingsRow
            label={t('rules.countries.chosen', { count: countries.length })}
            hint={countries.map(country).join(', ')}
            onPress={onChange && (() => setIsPicking(true))}
          />
        )}
      </RowGroup>
      {isPicking && (
        <PickerSheet
          multiple
          title={t('rules.countries.label')}
          options={options}
          chosen={countries ?? []}
          onPick={toggle}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
