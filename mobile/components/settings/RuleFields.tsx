import type { DomainRules } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/hooks/useTranslation';
import { ClickLimitRule } from './ClickLimitRule';
import { CountriesRule } from './CountriesRule';

interface RuleFieldsProps {
  rules: DomainRules;
  /** Without it the rules are only shown. */
  onChange?: (rules: DomainRules) => void;
}

/** The advertiser's own rules, of a domain or of the defaults. */
export function RuleFields({ rules, onChange }: RuleFieldsProps): ReactNode {
  const { t } = useTranslation();

  function setterOf<Name extends keyof DomainRules>(name: Name): ((rule: DomainRules[Name]) => void) | undefined {
    return onChange && ((rule) => onChange({ ...rules, [name]: rule }));
  }

  return (
    <>
      <ClickLimitRule limit={rules.clickLimit} onChange={setterOf('clickLimit')} />
      <CountriesRule countries={rules.countries} onChange={setterOf('countries')} />
      <RowGroup>
        <SwitchRow
          icon="eye-off"
          label={t('rules.vpn.label')}
          hint={t('rules.vpn.hint')}
          value={rules.vpnIsFake}
          onChange={setterOf('vpnIsFake')}
        />
      </RowGroup>
    </>
  );
}
