import type { Domain } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Toggle } from '@/components/ui/Toggle';
import { useDomainSwitch } from '@/hooks/useDomainSwitch';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

/** A domain's protection switch and its Edit button, with the children between them. */
export function DomainControls({ domain, children }: { domain: Domain; children?: ReactNode }): ReactNode {
  const { id, hostname } = domain;
  const { t } = useTranslation();
  const protection = useDomainSwitch(domain, 'autoBlock');
  const mayEdit = useMay('updateDomain', id);
  return (
    <>
      <Toggle label={t('domains.protectionOf', { hostname })} {...protection} />
      {children}
      <IconButton
        bare
        icon={mayEdit ? 'pencil' : 'info'}
        label={t(mayEdit ? 'domains.editNamed' : 'domains.aboutNamed', { hostname })}
        onPress={() => router.push({ pathname: '/domains/[id]', params: { id } })}
      />
    </>
  );
}
