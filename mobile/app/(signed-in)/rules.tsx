import type { Choice, DomainRules } from '@clickweir/contract';
import { mergeChoice } from '@clickweir/contract/light';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { useState, type ReactNode } from 'react';
import { useDomainCount } from '@/components/all-domains/useAllDomains';
import { Screen } from '@/components/layout/Screen';
import { RehearsalSheet } from '@/components/settings/RehearsalSheet';
import { RuleFields } from '@/components/settings/RuleFields';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

interface Draft {
  /** Only those that differ from the saved ones. */
  rules: Partial<DomainRules>;
  previousCountries: Choice;
}

function draftOf(saved: DomainRules, wanted: DomainRules): Draft {
  const rules = omitBy(wanted, (rule, name) => isEqual(rule, saved[name as keyof DomainRules]));
  return { rules, previousCountries: saved.countries };
}

/** The rules as saving the draft would leave them. Another device may have changed them since it was begun. */
function withDraft(saved: DomainRules, draft?: Draft): DomainRules {
  const rules = { ...saved, ...draft?.rules };
  const countries = mergeChoice(saved.countries, { wanted: rules.countries, previous: draft?.previousCountries });
  return { ...rules, countries };
}

export default function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  const domain = useActiveDomain();
  // By domain, because a tapped push can switch the domain while this screen is open.
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  const [rehearsing, setRehearsing] = useState<'one' | 'all'>();
  const mayChange = useMay('updateDomain');
  const rules = withDraft(domain.rules, mayChange ? drafts[domain.id] : undefined);
  const hasChanges = !isEqual(rules, domain.rules);
  useLeaveGuard(hasChanges);
  const domainCount = useDomainCount();
  const change = (wanted: DomainRules): void => setDrafts({ [domain.id]: draftOf(domain.rules, wanted) });

  return (
    <Screen
      narrow
      title={t('rules.title')}
      subtitle={domain.hostname}
      back="/settings"
      footer={
        mayChange && <Button label={t('rehearsal.open')} disabled={!hasChanges} onPress={() => setRehearsing('one')} />
      }
    >
      <Text color="secondary">{t('rules.lead')}</Text>
      <RuleFields rules={rules} onChange={mayChange ? change : undefined} />
      {domainCount > 1 && (
        <RowGroup>
          <SettingsRow
            icon="globe"
            label={t('allDomains.useRules', { count: domainCount })}
            onPress={() => setRehearsing('all')}
          />
        </RowGroup>
      )}
      {rehearsing && (
        <RehearsalSheet
          domain={domain}
          edits={draftOf(domain.rules, rules)}
          forAll={rehearsing === 'all'}
          onSaved={() => setDrafts({})}
          onClose={() => setRehearsing(undefined)}
        />
      )}
    </Screen>
  );
}
