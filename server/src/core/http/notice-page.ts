import type { Locale } from '@clickweir/contract';
import Handlebars from 'handlebars';

interface Notice {
  locale: Locale;
  title: string;
  text: string;
  /** The label of a button that posts to `postTo`, or else to the page's own address. */
  button?: string;
  postTo?: string;
  /** The label of a link to the app. */
  appLink?: string;
}

/** A short message in the app's look, for a person whom a link has led to the server. */
export const noticePage = Handlebars.compile<Notice>(`<!doctype html>
<html lang="{{locale}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<body style="margin:0;padding:24px;background:#112044;font:16px/1.5 system-ui,sans-serif;color:#fff">
<main style="max-width:420px;margin:12vh auto;padding:24px;border:1px solid #1e3a5f;border-radius:14px;background:#0d1e3a">
<p style="margin:0;font-weight:700;color:#60a5fa">Clickweir</p>
<h1 style="font-size:22px">{{title}}</h1>
<p style="color:#94a3b8;overflow-wrap:anywhere">{{text}}</p>
{{#if button}}<form method="post"{{#if postTo}} action="{{postTo}}"{{/if}}><button style="width:100%;height:50px;border:0;border-radius:10px;background:#1a56db;color:#fff;font:inherit;font-weight:700">{{button}}</button></form>{{/if}}
{{#if appLink}}<a href="/" style="display:block;border-radius:10px;background:#1a56db;color:#fff;font-weight:700;line-height:50px;text-align:center;text-decoration:none">{{appLink}}</a>{{/if}}
</main>
</html>`);
