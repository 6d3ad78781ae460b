import type { Domain, SiteKind } from '@clickweir/contract';
import { installSteps } from '@clickweir/contract/install-steps';
import type { Translate } from '@/i18n';

/** All the steps as one plain text, for whoever looks after the site. */
export function installMessage(t: Translate, kind: SiteKind, domain: Domain): string {
  const steps = installSteps(kind, domain).flatMap(({ name, code }, index) => [
    `${index + 1}. ${t(`install.step.${name}`)}\n${t(`install.${kind}.${name}`)}`,
    ...(code ? [code] : []),
  ]);
  return [
    t('install.share.opening', { hostname: domain.hostname, kind: t(`install.${kind}.name`) }),
    ...steps,
    t('install.share.closing', { origin: new URL(domain.trackerUrl).origin }),
  ].join('\n\n');
}
