import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bareHostname, coversHost } from '../../src/accounts/domains/hostname';
import { useStack } from '../support/use-stack';

const stack = await useStack();

describe('a hostname as typed', () => {
  it.each([
    ['https://WWW.Shop.Example/path ', 'shop.example'],
    ['shop.example.', 'shop.example'],
    ['shop.localhost:4100', 'shop.localhost'],
    ['*.shop.example', 'shop.example'],
    ['Loja.Calçados.com.br', 'loja.xn--calados-wxa.com.br'],
  ])('%s is %s', (typed, host) => expect(bareHostname(typed)).toBe(host));

  it.each([
    'shop',
    'com.br',
    'www.com',
    '203.0.113.9',
    'my shop.example',
    'a_b.example',
    '-a.example',
    'me@shop.example',
  ])('%s names no site', (typed) => expect(bareHostname(typed)).toBeNull());

  it('covers the host that was typed', () => {
    fc.assert(
      fc.property(fc.webUrl(), (url) => {
        const host = bareHostname(url);
        fc.pre(host !== null);
        const domain = { hostname: host, otherHostnames: [] };
        expect(coversHost(domain, new URL(url).hostname)).toBe(true);
        expect(coversHost(domain, `not${host}`)).toBe(false);
      }),
    );
  });
});

describe('domains', () => {
  it('start protected and unverified, with a snippet', async () => {
    const user = await stack.addUser();
    const domain = await user.addDomain({ hostname: 'https://WWW.Shop.Example/a', timeZone: 'america/sao_paulo' });
    expect(domain).toMatchObject({ hostname: 'shop.example', verified: false, autoBlock: true, fraudThreshold: 70 });
    expect(domain.reportTimeZone).toBe('America/Sao_Paulo');
    expect(domain.snippet).toBe(
      `<script async data-cfasync="false" src="${stack.url}/t.js" data-site="${domain.siteKey}" ` +
        'nowprocket data-no-minify="1" data-no-optimize="1" data-no-defer="1"></script>',
    );
    expect(domain).not.toHaveProperty('salt');
    expect((await user.call('listDomains')).items).toEqual([domain]);
  });

  it.each([
    [{ hostname: 'shop' }, { field: 'hostname', code: 'invalid_hostname' }],
    [{ timeZone: 'Mars/Olympus' }, { field: 'timeZone', code: 'invalid_time_zone' }],
    [{ displayName: ' ' }, { field: 'displayName', code: 'invalid' }],
    [{ displayName: 'a\u0000b' }, { field: 'displayName', code: 'invalid' }],
  ])('refuse %j and store nothing', async (fields, error) => {
    const user = await stack.addUser();
    const body = { hostname: 'shop.example', displayName: 'Shop', ...fields };
    expect(await user.refusal('createDomain', { body })).toMatchObject({ status: 422, errors: [error] });
    expect((await user.call('listDomains')).items).toEqual([]);
  });

  it('are unique for one user until deleted', async () => {
    const user = await stack.addUser();
    const { id } = await user.addDomain();
    await expect(user.addDomain({ hostname: 'www.shop.example' })).rejects.toThrow('duplicate_domain');
    await user.call('deleteDomain', { params: { id } });
    expect((await user.refusal('getDomain', { params: { id } })).status).toBe(404);
    expect((await user.addDomain()).id).not.toBe(id);
  });

  it('stay verified through an edit, unless the hostname changes', async () => {
    const user = await stack.addUser();
    const params = { id: (await user.addDomain()).id };
    await stack.deps.db.query('update domains set verified = true where id = $id', { bind: params });
    const edit = (body) => user.call('updateDomain', { params, body });
    expect(await edit({})).toMatchObject({ verified: true });
    expect(await edit({ hostname: 'SHOP.example', fraudThreshold: 80 })).toMatchObject({
      verified: true,
      fraudThreshold: 80,
    });
    expect(await edit({ hostname: 'other.example' })).toMatchObject({ verified: false, fraudThreshold: 80 });
  });

  it('page without gaps when made in the same instant', async () => {
    const user = await stack.addUser();
    const made = await Promise.all([...'abcde'].map((name) => user.addDomain({ hostname: `${name}.example` })));
    const first = await user.call('listDomains', { query: { limit: 3 } });
    const second = await user.call('listDomains', { query: { limit: 3, cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made.map(({ id }) => id).sort());
    expect(second.nextCursor).toBeNull();
  });
});

it('keeps both rules that two devices change at once', async () => {
  const user = await stack.addUser();
  const params = { id: (await user.addDomain()).id };
  const changes = [{ vpnIsFake: true }, { countries: ['BR'] }];
  await Promise.all(changes.map((rules) => user.call('updateDomain', { params, body: { rules } })));
  expect((await user.call('getDomain', { params })).rules).toMatchObject({ vpnIsFake: true, countries: ['BR'] });
});

it('keeps the countries that two devices add and remove at once', async () => {
  const user = await stack.addUser();
  const params = { id: (await user.addDomain()).id };
  const previousCountries = ['BR', 'US'];
  await user.call('updateDomain', { params, body: { rules: { countries: previousCountries } } });
  const edit = (countries) => user.call('updateDomain', { params, body: { rules: { countries }, previousCountries } });
  await Promise.all([edit(['BR', 'PT']), edit(['BR', 'CA', 'US'])]);
  expect((await user.call('getDomain', { params })).rules.countries.sort()).toEqual(['BR', 'CA', 'PT']);
});
