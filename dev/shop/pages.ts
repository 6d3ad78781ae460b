import Handlebars from 'handlebars';

const templates = Handlebars.create();

templates.registerPartial(
  'page',
  `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>{{title}}</title><link rel="icon" href="data:,">
<style>
  body { max-width: 600px; margin: 32px auto; padding: 0 16px; font: 17px/1.5 system-ui; color: #1e293b }
  article { margin: 12px 0; padding: 12px 16px; border: 1px solid #cbd5e1; border-radius: 10px }
  a { color: #1a56db } nav a { margin-right: 16px } small { color: #475569 } button { padding: 10px 16px; font: inherit }
</style>
{{{snippet}}}
<h1>{{title}}</h1>
{{> @partial-block}}`,
);

templates.registerPartial(
  'shop',
  `{{#> page}}
<nav><a href="/">Home</a><a href="/prices">Prices</a><a href="/contact">Contact</a></nav>
{{> @partial-block}}
<p><a href="/ads">Back to the ads</a></p>
{{/page}}`,
);

export const adsPage = templates.compile<{ ip: string; ads: { keyword: string; href: string }[] }>(
  `{{#> page title="Search results"}}
<form method="post" action="/new-visitor">
  <p>Clickweir sees you at <b>{{ip}}</b>. <button>Become a new visitor</button></p>
</form>
<p>Click an ad and read the page like a customer, or click several and leave at once like a competitor.</p>
{{#each ads}}<article><small>Sponsored · shop.localhost</small><br><a href="{{href}}">{{keyword}}</a></article>{{/each}}
{{/page}}`,
);

export const shopPage = templates.compile<{ title: string; text: string; snippet: string }>(
  `{{#> shop}}
<p>{{text}}</p>
<button onclick="clickweir('conversion'); this.textContent = 'Thank you'">Place an order</button>
{{/shop}}`,
);

export const contactPage = templates.compile<{ snippet: string }>(
  `{{#> shop title="Contact"}}
<p>Write as a customer would, or as a spammer: try the name "test test" and an address at mailinator.com.</p>
<form method="post" action="/contact">
  <p><label>Name<br><input name="name"></label></p>
  <p><label>E-mail<br><input name="email"></label></p>
  <p><label>Phone<br><input name="phone" type="tel"></label></p>
  <p><label>Message<br><textarea name="message"></textarea></label></p>
  <button>Send</button>
</form>
{{/shop}}`,
);

export const thanksPage = templates.compile<{ snippet: string; conversion: string }>(
  `{{#> shop title="Thank you"}}
<p>Find your message in the app, under Ads and then Conversions.</p>
<script data-conversion="{{conversion}}">
  window.clickweir = window.clickweir || function () { (clickweir.q = clickweir.q || []).push(arguments); };
  clickweir('conversion', JSON.parse(document.currentScript.dataset.conversion));
</script>
{{/shop}}`,
);
