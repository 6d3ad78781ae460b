import type { ChatTool, WebhookDelivery, WebhookEndpoint } from '@clickweir/contract';
import type { Href } from 'expo-router';
import type { PillProps } from '@/components/ui/Pill';
import type { Translate } from '@/i18n';

const CHAT_TOOLS: Record<ChatTool, string> = {
  slack: 'Slack',
  googleChat: 'Google Chat',
  teams: 'Microsoft Teams',
  discord: 'Discord',
};
const DELIVERY_TONES = { pending: 'waiting', delivered: 'good', failed: 'bad' } as const;

export const webhookScreen = (id: string): Href => ({ pathname: '/integrations/[id]', params: { id } });

export const nameOfWebhook = ({ chatTool, host }: WebhookEndpoint): string => (chatTool ? CHAT_TOOLS[chatTool] : host);

export function webhookPill({ enabled, disabledReason, failingSince }: WebhookEndpoint, t: Translate): PillProps {
  if (!enabled) return { tone: disabledReason ? 'bad' : 'neutral', label: t('common.off') };
  return failingSince ? { tone: 'waiting', label: t('webhooks.failing') } : { tone: 'good', label: t('common.on') };
}

export function deliveryPill({ state }: WebhookDelivery, t: Translate): PillProps {
  return { tone: DELIVERY_TONES[state], label: t(`webhooks.log.states.${state}`) };
}

/** Why the last attempt failed, if it did. */
export function wordFailure({ failure, status }: WebhookDelivery, t: Translate): string | undefined {
  if (failure) return t(`webhooks.failures.${failure}`);
  if (status === null || status < 300) return undefined;
  return t(status < 400 ? 'webhooks.failures.redirected' : 'webhooks.failures.refused', { status });
}
