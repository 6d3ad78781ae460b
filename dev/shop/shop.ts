import express, { type Express } from 'express';
import { randomToken } from '../../server/src/core/secrets';
import { adsPage, contactPage, shopPage, thanksPage } from './pages';
import { documentationAddress, type Disguise } from './visitor-proxy';

export const SHOP_HOSTNAME = 'shop.localhost';

export interface ShopAd {
  keyword: string;
  campaignId: string;
}

const PAGES = {
  '/': { title: 'Demo shop', text: 'This page carries the real Clickweir snippet.' },
  '/prices': { title: 'Prices', text: 'Each page that you open adds to your visit.' },
};

/** A small site with the snippet on it, and at `/ads` a page of ads that lead there as Google's do. */
export function demoShop(
  snippet: string,
  ads: ShopAd[],
  disguise: Disguise,
  googleTag: (orderId: string) => void,
): Express {
  const app = express()
    .get('/ads', (_request, response) => {
      const links = ads.map(({ keyword }, index) => ({ keyword, href: `/ads/${index}` }));
      response.send(adsPage({ ip: disguise.ip, ads: links }));
    })
    .get('/ads/:index', (request, response, next) => {
      const ad = ads[Number(request.params.index)];
      if (!ad) return next();
      const tags = {
        utm_source: 'google',
        utm_medium: 'cpc',
        utm_term: ad.keyword,
        utm_id: ad.campaignId,
        cw_net: 'g',
      };
      response.redirect(`/?${new URLSearchParams({ gclid: randomToken(), ...tags })}`);
    })
    .get('/contact', (_request, response) => void response.send(contactPage({ snippet })))
    .post('/contact', express.urlencoded(), (request, response) => {
      const orderId = `WEB-${Date.now()}`;
      googleTag(orderId);
      response.send(thanksPage({ snippet, conversion: JSON.stringify({ orderId, lead: request.body as unknown }) }));
    })
    .post('/new-visitor', (_request, response) => {
      disguise.ip = documentationAddress();
      response.set('Clear-Site-Data', '"storage"').redirect('/ads');
    });
  for (const [path, page] of Object.entries(PAGES)) {
    app.get(path, (_request, response) => void response.send(shopPage({ ...page, snippet })));
  }
  return app;
}
