import Handlebars from 'handlebars';
import type { Mail } from './mailer';

interface Link {
  label: string;
  url: string;
}

export interface Letter {
  /** Heads the letter in place of our own name. */
  brand?: string;
  replyTo?: string;
  subject: string;
  /** They come before the paragraphs. */
  sections?: { title: string; body: string; link: Link }[];
  paragraphs: string[];
  action: Link;
  code?: { label: string; value: string };
  footer: string;
  footerLink?: Link;
}

const page = Handlebars.compile<Letter>(`<!doctype html>
<body style="margin:0;padding:24px;background:#f1f5f9;font:16px/1.5 system-ui,sans-serif;color:#0d1e3a">
<div style="max-width:480px;margin:auto;padding:32px;border-radius:14px;background:#fff">
<p style="margin:0;font-weight:700;color:#1a56db">{{#if brand}}{{brand}}{{else}}Clickweir{{/if}}</p>
<h1 style="font-size:22px">{{subject}}</h1>
{{#each sections}}<p><b>{{title}}</b><br>{{body}}<br><a href="{{link.url}}">{{link.label}}</a></p>{{/each}}
{{#each paragraphs}}<p style="white-space:pre-line">{{this}}</p>{{/each}}
<p><a href="{{action.url}}" style="display:inline-block;padding:12px 24px;border-radius:10px;background:#1a56db;color:#fff;font-weight:700;text-decoration:none">{{action.label}}</a></p>
{{#if code}}<p>{{code.label}}<br><b style="font-size:26px;letter-spacing:4px">{{code.value}}</b></p>{{/if}}
<p style="font-size:13px;color:#475569">{{footer}}{{#if footerLink}} <a href="{{footerLink.url}}">{{footerLink.label}}</a>{{/if}}</p>
</div>
</body>`);

/** One letter as both plain text and HTML. */
export function composeMail(to: string, letter: Letter): Mail {
  const { replyTo, subject, paragraphs, action, code, footer, footerLink } = letter;
  const asText = (link?: Link): string | undefined => link && `${link.label}: ${link.url}`;
  const sections = (letter.sections ?? []).map(({ title, body, link }) => [title, body, asText(link)].join('\n'));
  const text = [
    ...sections,
    ...paragraphs,
    asText(action),
    code && `${code.label} ${code.value}`,
    footer,
    asText(footerLink),
  ];
  return { to, replyTo, subject, text: text.filter(Boolean).join('\n\n'), html: page(letter) };
}
