import { LIKELY_FAKE_LEAD } from '@clickweir/contract';
import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { answersOf } from '../answers';
import { NO_HISTORY } from './repeats';
import { contactKeysOf, scoreLead } from './score-lead';

const evidence = (fields, country = 'BR', history = {}) => ({
  answers: answersOf(
    Object.entries(fields).map(([name, value]) => ({ name, values: [value] })),
    [],
  ),
  countries: [country],
  history: { ...NO_HISTORY, ...history },
});
const score = (...args) => scoreLead(evidence(...args));
const list = (text) => text.trim().split(/\s*[|\n]\s*/);

describe('real people', () => {
  test.each(
    list(`Kauã Vaz | Krzysztof Wojcik | Xu Zhiqiang | Grzegorz Brzęczyszczykiewicz | Nguyễn Thị Hằng | Ng Wai | Li Na
      Christopher Null | Amy Sample | Marco Testa | Robert Test | Dick Cox | Ana Pinto Rego | Ewerton Doherty | Jhonnatan Jr
      Wolfgang Goldschmidt | Kjell Dijkgraaf | Hrachya Mkrtchyan | Petr Vlk | Jiří Smrž | Tingting Fan | Lulu | Cher
      Nkosinathi Dlamini | Oluwafunmilayo Adébáyọ̀ | Siobhán Ó Maoldhomhnaigh | Henry Ford III | D'Andre McDonald-LaSalle
      王小明 | محمد عبد الله | Иван Петров | 김민준 | Sajjad Haddad | Assad Saad | Þórdís Hjálmarsdóttir | Kealiʻi Kaʻaiai
      maria das dores 🌸 | JOSÉ DA SILVA | Zé do Gás | Maria Chaves | Bruce Wayne Tillman | James Bond | J. R. | Yang Yang
      Wesllem Kawê | Madeinusa Souza | Samuel Doe | Nada Haddad | Joshua Shuster | Hashu Shah | Do Van My | Ana JPMC
      Harsha Reddy | Harsh | Pavel Blaha | Hans Loser | Ali Batman | Nunya Mensah | One Stop Auto Repair | Meu nome é Ana Lima`),
  )('the name %s costs nothing', (name) => {
    expect(score({ full_name: name })).toEqual({ fraudScore: 0, reasons: [] });
  });

  test.each(
    list(`x7k2p9qd4m@privaterelay.appleid.com | k3j4h5g6f@mozmail.com | ana+lojas@uol.com.br | jb@bol.com.br.example
      contato@padaria.com.br | 839201746@qq.com | me@rivera.dev | mtesta@kpmg.com | joão@ação.com.br | jo@email.unc.edu
      e0123456@u.nus.edu | wei@nus.edu.sg | ana@cccc.edu | ana@na.edu | ana@pjwstk.edu.pl | ana@tulsa.gov | harsha@gmail.com
      ana@hush.com | ana@keemail.me | ana@nospammail.net | ana@mailbox.org | ana@neomailbox.com | ana@spamarrest.com
      ana@junkboxrentals.com | ana@contempbox.com`),
  )('the address %s costs nothing', (email) => {
    expect(score({ email }).reasons).toEqual([]);
  });

  test.each(
    list('(11) 97413-2086 | 5511974132086 | 011 97413 2086 | +55 11 3500-0000 | 11 97413-2086 ou 11 3284-5190'),
  )('the phone %s costs nothing', (phone) => expect(score({ phone_number: phone }).reasons).toEqual([]));

  test.each(list('+5215584132086 | +52 1 55 8413 2086 | 5215584132086 | +52 55 8413 2086'))(
    'the Mexican mobile %s is one sound number',
    (phone) => {
      expect(score({ phone }, 'MX').reasons).toEqual([]);
      expect(score({ phone }, 'US').reasons).toMatchObject([{ code: 'phone_foreign' }]);
      expect(contactKeysOf(evidence({ phone }, 'MX')).phoneKey).toBe('+525584132086');
    },
  );

  test.each(
    list(`My back pain will not go away, can I book an appointment? | The mold won't go away | My neighbour's dog tried to bite me
      I just want the free estimate for my kitchen | I only want the free trial | Please do not ignore this, my roof is leaking
      Debt collectors won't stop calling | I accidentally clicked a link and now my laptop is locked | Packages get lost here
      My boss told me to fuck off and fired me | They bill me for a plan I never signed up for | My doctor wants to take me off statins
      Clicked by mistake, but I need a new boiler | The drop table in my camper broke | I have a Credit Union Select account
      We sell cakes and we offer delivery, our services are local | Come and check my furnace, your website is down
      Bati o carro, foi sem querer, preciso de um orçamento | Bati o carro, foi sem querer | O banco não para de me ligar
      Meu filho mexeu no celular e a tela quebrou | Cobraram um empréstimo que não solicitei | Essa dor não me deixa em paz
      A caixa d'água não para de encher | Apertei sem querer o botão e o portão travou | Ainda não me cadastrei no plano`),
  )('the message “%s” costs nothing', (message) => expect(score({ message }).reasons).toEqual([]));

  test.each([
    { message: 'I earn 3,000 a month and work from home' },
    { message: 'Please dm me, I work from home' },
    { message: 'I lost my bitcoin and crypto in a forex scam' },
    { message: 'Photos of the damage: https://bit.ly/3xYz' },
    { message: 'Cliquei errado, o carro é um Gol 2015' },
    { full_name: 'Nada' },
    { full_name: 'Nada Haddad', email: 'nada1985@hotmail.com' },
    { full_name: 'João Batista', email: 'jb@uol.com.br' },
    { full_name: 'Al Green', email: 'al@aol.com' },
    { message: 'Please stop calling, text me instead' },
    { message: 'Parem de me ligar, prefiro WhatsApp' },
    { email: 'sales@aver.com' },
    { phone: '+225 07 48 29 61' },
  ])('%j leaves the lead under 50', (fields) => expect(score(fields).fraudScore).toBeLessThan(50));

  test.each(list('Business name | company_name | What is the name of your business? | Nome da empresa | Razão social'))(
    '“%s” is not the person’s name',
    (question) => {
      const given = evidence({ full_name: 'Sarah Miller', [question]: 'Spider Man Soil Testing' });
      expect(given.answers.map(({ kind }) => kind)).toEqual(['name', 'business']);
      expect(scoreLead(given).reasons).toEqual([]);
    },
  );

  test('an option that the form offers is never held against whoever picks it', () => {
    const question = { key: 'financing', type: 'CUSTOM', options: [{ key: 'no', value: 'Not interested' }] };
    const answers = answersOf([{ name: 'financing', values: ['no'] }], [question]);
    expect(scoreLead({ answers, countries: ['US'] }).reasons).toEqual([]);
  });

  test.each([
    { email: 'ana.lima@gmial.com', phone_number: '+55 11 8413-2086' },
    { email: 'ana.lima@gmail', phone_number: '97413-2086' },
    { email: 'não tenho', phone_number: '+351 912 384 650' },
    { message: 'Gostaria de um orçamento igual a este: https://loja.example/sofa' },
    { message: 'We need SEO and backlinks for www.rivera-plumbing.example', company: 'HVAC LLC' },
    { message: 'Not interested in leasing. Do not call before 5, the damn boiler died', budget: '100000' },
    { website: 'https://bit.ly/ana-doces', city: 'n/a', notes: '-' },
  ])('honest slips and messages stay below the line: %j', (fields) => {
    expect(score({ full_name: 'Ana Lima', ...fields }).fraudScore).toBeLessThan(LIKELY_FAKE_LEAD);
  });
});

describe('one deliberate sign is enough', () => {
  const cases = {
    name_placeholder: [
      'full_name',
      'teste teste | Test User | Fulano de Tal | N/A | John Doe | Não Interessa | user8472 | Go Away',
    ],
    name_fictional: ['full_name', 'Mickey Mouse | Seu Madruga | Ben Dover | HomemAranha'],
    name_gibberish: ['full_name', 'asdf asdf | kkkkkk | sdjkfh skjdfh | xKqPzLmNvB | qweqwe | Ana asdfgh | aaa bbb'],
    name_not_a_name: ['full_name', '... | 12345 | www.promo.example'],
    email_disposable: [
      'email',
      'ana@mailinator.com | ana@x.yopmail.com | ana@my-tempmail.io | ana@mikfarm.com | ana@webxio.pro | ana@imail.edu.vn | ana@azwag.site',
    ],
    email_placeholder: ['email', 'naotenho@gmail.com | a@a.com | email@email.com | ana@teste.com.br | asdf1@gmail.com'],
    email_malformed: ['email', '@ | 123 | sdfjkhsdf | no@no'],
    phone_patterned: ['phone_number', '+5511999999999 | +5511111111111 | 1234567890 | 0000 | +1 212 867 5309'],
    phone_impossible: ['phone_number', '4821 | +55 20 97413-2086'],
    answer_link: ['message', 'bit.ly/3xYz'],
    answer_spam: ['message', 'We offer cheap backlinks | Ganhe renda extra sem sair de casa'],
    answer_disowned: [
      'message',
      `cliquei sem querer | Not interested. | Go away! | Sorry, I clicked by mistake | I just want the free gift
 Please take me off your list | fuck you, scammers | Foi sem querer, desculpa | Cliquei errado, não quero nada
 Didn't mean to submit this`,
    ],
    answer_code: ['message', "<script>alert(1)</script> | {{first_name}} | x' OR 1=1"],
    test_lead: ['email', 'test@meta.com'],
  };
  const rows = Object.entries(cases).flatMap(([code, [key, values]]) =>
    list(values).map((value) => [code, value, key]),
  );
  test.each(rows)('%s: %s', (code, value, key) => {
    const { fraudScore, reasons } = score({ [key]: value });
    expect(reasons[0]?.code).toBe(code);
    expect(fraudScore).toBeGreaterThanOrEqual(LIKELY_FAKE_LEAD);
  });
});

test('a two-letter mailbox at a big provider is made up when it is not from a real name', () => {
  expect(score({ full_name: 'Ana Lima', email: 'jb@gmail.com' }).reasons[0].code).toBe('email_placeholder');
  expect(score({ full_name: 'J B', email: 'jb@gmail.com' }).reasons[0].code).toBe('email_placeholder');
});

test('a second submission or a shared phone is no verdict, but a habit is', () => {
  const withHistory = (history) => score({ full_name: 'Ana Lima' }, 'BR', history).fraudScore;
  expect(withHistory({ repeats: 1, otherNames: 1 })).toBeLessThan(LIKELY_FAKE_LEAD);
  expect(withHistory({ formRecent: 10, formToday: 5000 })).toBe(0);
  expect(withHistory({ formRecent: 10, formToday: 30 })).toBeGreaterThan(0);
  for (const history of [{ repeats: 4 }, { otherNames: 2 }, { markedFake: true }])
    expect(withHistory(history)).toBeGreaterThanOrEqual(LIKELY_FAKE_LEAD);
});

test('a contact is recognised however it is spelled', () => {
  expect(
    contactKeysOf(evidence({ nome: 'ÂNA Lima', 'e-mail': ' A.na+x@Gmail.com', celular: '(11) 97413-2086' })),
  ).toEqual(contactKeysOf(evidence({ first_name: 'Ana', email: 'ana@gmail.com', phone: '+5511974132086' })));
});

test('any answers give a score from 0 to 100 that its reasons add up to', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.emailAddress(),
    fc.constantFrom('teste', '+5511999999999', 'bit.ly/x ganhe bonus', 'a'.repeat(100_000), 'a.'.repeat(50_000)),
  );
  const fields = fc.dictionary(fc.constantFrom('full_name', 'email', 'phone', 'city', 'message', '__proto__'), text);
  fc.assert(
    fc.property(fields, fc.constantFrom('BR', 'US', 'ZZ'), (given, country) => {
      const { fraudScore, reasons } = score(given, country);
      expect(fraudScore).toBe(sumBy(reasons, 'points'));
      expect(fraudScore).toBeLessThanOrEqual(100);
      expect(reasons.every(({ points }) => Number.isInteger(points) && points > 0)).toBe(true);
    }),
  );
});

test('a long run that only just misses a pattern does not stall the scorer', () => {
  for (const unit of ['a', 'aaab', 'shu', 'asd', 'kks', 'blah', 'a-', 'a.', '1', '1 ', '{{']) {
    const text = `${unit.repeat(600)}z`;
    const { reasons } = score({ full_name: text, email: `${text.slice(-200)}@b.com`, phone: text, message: text });
    expect(reasons).not.toEqual([]);
  }
});
