import { planIncludes } from '@clickweir/contract/light';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FormField } from '@/components/forms/FormField';
import { DomainPicker } from '@/components/team/DomainPicker';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { WEBHOOK_EVENTS } from '@/generated/constants';
import type { ValuesOf } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';

/** A webhook's address, events and domains. */
export function WebhookFields({ control }: { control: Control<ValuesOf<'createWebhookEndpoint'>> }): ReactNode {
  const { t } = useTranslation();
  const hasLeads = planIncludes(useUser().plan, 'meta');
  const url = useWatch({ control, name: 'url' });
  const { field: events } = useController({ control, name: 'events' });
  const { field: domains } = useController({ control, name: 'domainIds' });
  const offered = WEBHOOK_EVENTS.filter(
    (event) => event !== 'lead.received' || hasLeads || events.value.includes(event),
  );
  return (
    <>
      <FormField
        control={control}
        name="url"
        label={t('webhooks.url')}
        hint={t('webhooks.urlHint')}
        messages={{ private_address: t('webhooks.privateAddress') }}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {/^\s*http:/i.test(url) && <Notice tone="waiting" message={t('webhooks.unencrypted')} />}
      <RowGroup title={t('webhooks.eventsTitle')}>
        {offered.map((event) => (
          <SwitchRow
            key={event}
            label={t(`webhooks.events.${event}`)}
            hint={t(`webhooks.eventHints.${event}`)}
            value={events.value.includes(event)}
            onChange={() => events.onChange(xor(events.value, [event]))}
          />
        ))}
      </RowGroup>
      {events.value.length === 0 && <Notice tone="waiting" message={t('webhooks.eventsRequired')} />}
      <DomainPicker value={domains.value} onChange={domains.onChange} />
    </>
  );
}
