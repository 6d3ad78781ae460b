import type { Domain } from '@clickweir/contract';
import { serverRecipe } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { CodeToCopy } from '@/components/ui/CodeToCopy';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { REPORT_RECIPE, VERDICT_RECIPE } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import { apiPath } from '@/services/api-path';

function Recipe({ children }: { children: string }): ReactNode {
  const { t } = useTranslation();
  return <CodeToCopy label={t('conversions.setup.copy')}>{children}</CodeToCopy>;
}

/** How a site reports its conversions. */
export function ReportingGuide({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('conversions.report.title')}>
      <Text>{t('conversions.report.page')}</Text>
      <Recipe>{REPORT_RECIPE}</Recipe>
      <Disclosure summary={<Text variant="strong">{t('conversions.report.fromServer')}</Text>}>
        <Text>{t('conversions.report.server')}</Text>
        <Recipe>{serverRecipe(apiPath('reportConversion', { query: { domainId: domain.id } }))}</Recipe>
      </Disclosure>
    </Card>
  );
}

/** How a tag manager holds back the conversions of fakes. */
export function VerdictGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Disclosure summary={<Text variant="strong">{t('conversions.share.recipe')}</Text>}>
        <Text>{t('conversions.share.ask')}</Text>
        <Recipe>{VERDICT_RECIPE}</Recipe>
        <Text>{t('conversions.share.variable')}</Text>
        <Text>{t('conversions.share.trigger')}</Text>
        <Text>{t('conversions.share.audience')}</Text>
      </Disclosure>
    </Card>
  );
}
