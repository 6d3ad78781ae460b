import type { ChatTool, WebhookMessage } from '@clickweir/contract';
import { findKey } from 'lodash-es';

const adaptiveCard = (text: string): object => ({
  contentType: 'application/vnd.microsoft.card.adaptive',
  content: { type: 'AdaptiveCard', version: '1.4', body: [{ type: 'TextBlock', text, wrap: true }] },
});

/** Each gets the text alone, in its own shape: Google Chat refuses unknown fields, and Discord does not read `text`. */
const CHAT_TOOLS: Record<ChatTool, { hosts: RegExp; bodyOf(text: string, url: URL): object }> = {
  slack: { hosts: /^hooks\.slack\.com$/, bodyOf: (text) => ({ text }) },
  googleChat: { hosts: /^chat\.googleapis\.com$/, bodyOf: (text) => ({ text }) },
  teams: {
    hosts: /\.api\.powerplatform\.com$/,
    bodyOf: (text) => ({ type: 'message', attachments: [adaptiveCard(text)] }),
  },
  discord: {
    hosts: /^((ptb|canary)\.)?discord(app)?\.com$/,
    bodyOf: (text, { pathname }) =>
      pathname.endsWith('/slack') ? { text } : { content: text, allowed_mentions: { parse: [] } },
  },
};

export function chatToolOf(host: string): ChatTool | null {
  return (findKey(CHAT_TOOLS, ({ hosts }) => hosts.test(host)) as ChatTool | undefined) ?? null;
}

export function bodyFor(url: URL, message: WebhookMessage): string {
  const tool = chatToolOf(url.host);
  return JSON.stringify(tool ? CHAT_TOOLS[tool].bodyOf(message.text, url) : message);
}
