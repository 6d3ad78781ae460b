import { phrases } from '../text';

/** In nobody's name, wherever they stand. */
export const NEVER_A_NAME = phrases(`
  testing, testtest, testuser, testlead, dummy, placeholder, lorem, ipsum, undefined, unknown, anonymous, nobody, noname,
  firstname, lastname, fullname, yourname, surname, username, fname, lname, first name, last name, full name, your name,
  my name, no name, fake name, fakename, fakey, mcfake, mcfakerson, fakerson, testy, testerson, mctest, mctestface,
  mctesterson, foobar, foo bar, whatever, someone, somebody, spam, spammer, spambot, not real, not applicable, no one,
  redacted, object object, john doe, jane doe, jon doe, john q public, joe bloggs, joe blow, joe schmo, joe schmoe,
  some guy, random guy, random person,
  teste, testes, testando, testador, fulano, fulana, fulaninho, beltrana, sicrano, sicrana, ciclano, ciclana,
  ninguem, alguem, anonimo, anonima, desconhecido, desconhecida, nenhum, nenhuma, sobrenome, nome completo, seu nome,
  meu nome, sem nome, nome falso, qualquer, exemplo, usuario, ficticio, inexistente, eu mesmo, eu mesma, sei la, seila,
  tanto faz, nao informado, nao informar, nao tenho, nao sei
`);

/** Each is also a name somewhere (Null, Sample, Nada, Na), so they count only when the name holds nothing else. */
export const FILLER = phrases(`
  test, tests, tester, fake, faker, sample, demo, example, null, nil, nan, none, nope, nah, no, na, not, non, yes, ok, okay,
  name, first, last, user, admin, administrator, guest, customer, client, lead, account, person, people, anon, blank, empty,
  nothing, private, hidden, secret, default, temp, bot, robot, qa, foo, bar, baz, hello, hi, hey, there, world, me, myself,
  you, who, what, why, idk, lol, lmao, bruh, meh, guy, dude, human, random, real, my, the, is, this, just, here, new, only,
  mr, mrs, ms, sir, facebook, instagram, google, email, phone, info, contact, form, one, two, three, thanks, n, a, x, y, z,
  loser, nunya, beltrano, corno, foder, golpe, lixo,
  nome, falso, falsa, nada, nao, sim, oi, ola, eu, voce, vc, ele, ela, cliente, pessoa, conta, contato, visitante, vazio,
  sigilo, segredo, privado, oculto, coisa, tal, de, da, do, um, uma, sem, sr, sra, bom, dia, boa, tarde, noite, tudo, bem
`);

/** Only a surname when they come last. */
export const NEVER_A_FIRST_NAME = phrases(
  'test, tester, fake, sample, example, user, admin, falso, nome, bot, beltrano',
);

/** Filler in English or Portuguese, and a common name in Arabic, Korean, Chinese, Japanese, Thai or another language. */
export const ALSO_COMMON_NAMES = phrases(
  'nada, na, nan, nao, anon, ola, ela, dia, tal, bar, you, my, nil, guy, sim, sem, um, uma, ok, no, do, pessoa',
);

/** The whole of a mailbox's or a mail domain's name. */
export const NO_ADDRESS = phrases(`
  test, tests, testing, tester, test test, test user, test mail, test email, test lead, test account, fake, fake mail,
  fake email, fake name, fake address, fake user, example, sample, dummy, placeholder, no, na, none, nope, nah, null,
  undefined, nothing, nobody, no one, nowhere, no email, no mail, no name, no thanks, no way, no reply, do not reply,
  not real, not a real email, not my email, not telling, not given, dont have, dont have one, unknown, anonymous, invalid,
  whatever, something, someone, somewhere, blah, foo, foo bar, lorem, ipsum, lorem ipsum, your name, your email, my email,
  first last, firstname lastname, john doe, jane doe, your domain, domain, idk,
  teste, testes, testando, teste teste, email teste, exemplo, falso, email falso, nao, nada, nenhum, ninguem, nao tem,
  nao tenho, nao tenho email, nao tem email, nao possui, nao possuo, nao sei, nao quero, nao informado, nao informar,
  nao existe, nao uso, sem email, sem nome, seu email, meu email, seu nome, nome sobrenome, qualquer, qualquer um,
  qualquer coisa, sei la, fulano, fulana, fulano de tal, beltrano, sicrano, ciclano, anonimo, inexistente, dominio
`);

/** A whole answer that says nothing true. "No", "n/a" and "-" are honest answers, and are not here. */
export const JUNK_ANSWERS = phrases(`
  test, testing, test test, test message, test company, test city, testville, fake, fake company, fake inc, fake city,
  faketown, fakeville, fake st, fake street, anytown, nowhere, somewhere, whatever, blah, foo, foo bar, string, undefined,
  lol, lmao, poop, your mom, ur mom, acme, acme inc, acme corp, gotham, gotham city, hogwarts, narnia, wakanda, mordor,
  neverland, bikini bottom, the moon, mars, north pole, wayne enterprises, stark industries, krusty krab, dunder mifflin,
  daily planet, death star, evergreen terrace,
  teste, testando, teste teste, empresa teste, cidade teste, rua teste, qualquer coisa, lugar nenhum, rua dos bobos,
  fenda do biquini, terra do nunca, marte, lua, konoha, acapulco do chaves, casa da sua mae, nao te interessa
`);
