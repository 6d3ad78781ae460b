import { expect, it } from 'vitest';
import { createSecrets } from '../../src/core/secrets';
import { readSettings } from '../../src/core/settings';

const required = {
  DATABASE_URL: 'postgres://localhost/clickweir',
  PUBLIC_URL: 'https://clickweir.example/',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@clickweir.example',
};

it('is closed, trusts no proxy and downloads nothing by default', () => {
  expect(readSettings({ ...required, SIGN_UP: '' })).toMatchObject({
    SIGN_UP: 'closed',
    TRUST_PROXY: '',
    NETWORK_LISTS_REFRESH: 'off',
    APP_URL: 'https://clickweir.example',
  });
});

it('lists every missing or wrong setting in one message, without its value', () => {
  const environment = {
    ...required,
    SMTP_URL: '',
    SECRET_KEY: 'hunter2',
    PORT: 'eighty',
    TRUST_PROXY: 'true',
    GOOGLE_CLIENT_ID: 'a',
  };
  const message = (() => {
    try {
      return readSettings(environment);
    } catch (error) {
      return error.message;
    }
  })();
  expect(message.match(/[A-Z_]{4,}/g).sort()).toEqual([
    'GOOGLE_CLIENT_SECRET',
    'PORT',
    'SECRET_KEY',
    'SMTP_URL',
    'TRUST_PROXY',
  ]);
  expect(message).not.toContain('hunter2');
});

it.each([
  'postgresql://owner:npg_x@ep-cool-1.eu-central-1.db.example/neondb?sslmode=require&channel_binding=require',
  'postgresql://postgres.abcdef:k3%2FZq+x%239w==@pooler.db.example:5432/postgres',
  'postgres://admin@shop:p@s:s[|<$@db.example/clickweir',
  'postgres://[::1]:5432/clickweir?user=admin@shop',
  'postgres://clickweir@/clickweir?host=/var/run/postgresql',
])('takes the database address %s', (DATABASE_URL) => {
  expect(readSettings({ ...required, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

// The last is what is left where `.env` takes a # for the start of a comment.
it.each(['k3/Zq@host', '12/Zq@host', '12?Zq@host', 'k3#Zq@host', 'k3%Zq@host', 'k3'])(
  'says that the password in user:%s must be encoded',
  (rest) => {
    const typed = { DATABASE_URL: `postgres://user:${rest}`, SMTP_URL: `smtps://user:${rest}` };
    expect(() => readSettings({ ...required, ...typed })).toThrow(/DATABASE_URL .*%2F.*SMTP_URL .*%2F/);
  },
);

it('opens a sealed token only with its key, and only unchanged', () => {
  const sealed = createSecrets('old').encrypt('refresh-token');
  expect(createSecrets('new', 'old').decrypt(sealed)).toBe('refresh-token');
  expect(() => createSecrets('new').decrypt(sealed)).toThrow('PREVIOUS_SECRET_KEY');
  expect(() => createSecrets('old').decrypt(`${sealed}AAAA`)).toThrow();
});
