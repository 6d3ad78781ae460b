import type { Domain, SiteKind } from '@clickweir/contract';
import { installSteps, SITE_KINDS } from '@clickweir/contract/install-steps';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { CodeToCopy } from '@/components/ui/CodeToCopy';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { ConsentQuestion } from './ConsentQuestion';
import { ShareSteps } from './ShareSteps';

/** The steps that put the tracker on a site, for each common way of building one. */
export function InstallGuides({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<SiteKind>('html');
  const options = SITE_KINDS.map((value) => ({ value, label: t(`install.${value}.name`) }));
  return (
    <>
      <ConsentQuestion domain={domain} />
      <Section title={t('install.kind')}>
        <Chips wrap label={t('install.kind')} options={options} value={kind} onChange={setKind} />
      </Section>
      {installSteps(kind, domain).map(({ name, code }, index) => (
        <Card key={name} title={`${index + 1}. ${t(`install.step.${name}`)}`}>
          <Text>{t(`install.${kind}.${name}`)}</Text>
          {name !== 'publish' && <CodeToCopy label={t(`install.copy.${name}`)}>{code}</CodeToCopy>}
        </Card>
      ))}
      <ShareSteps domain={domain} kind={kind} />
    </>
  );
}
