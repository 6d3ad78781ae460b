import { phrases } from '../text';

/** Aimed at the advertiser. A customer may swear about their boiler, so bare swear words are not here. */
export const ABUSE = phrases(`
  fuck you, fuck off, fuck u, fuck this, fuck your, fuck yourself, fuckyou, fuckoff, f off, screw you, piss off, eat shit,
  suck my dick, suck my balls, suck my, kiss my ass, go to hell, stfu, gtfo, none of your business, mind your business,
  mind your own business, nunya business, nunya bizness, nunya biz, nonya business, noneya, stop spamming, stop showing me,
  stop these ads, stop the ads, stop your ads,
  vai se foder, vai se fuder, vao se foder, vao se fuder, vai se ferrar, vai se lascar, vai se catar, vai tomar no cu,
  vai tomar no, toma no cu, vai a merda, vai pra merda, vai cagar, vai pro inferno, vsf, vtnc, vtmnc, seus otarios,
  seus trouxas, bando de ladrao, bando de ladroes, bando de golpistas, nao te interessa, nao e da sua conta,
  nao enche o saco, parem de me mostrar, chega de anuncio
`);

/** No name holds these, though an honest message might. Dick, Cox, Pinto and Rola are names, and are left out. */
export const RUDE_IN_A_NAME = phrases(`
  fuck, fucker, fucking, motherfucker, shit, bullshit, bitch, asshole, dumbass, dickhead, cunt, penis, vagina, boobs, poop,
  poopy, fart, butthole, idiot, stupid, scam, scammer, scammers, sucks, your mom, ur mom, your mother, your mum,
  no thanks, no thank you, not interested, not telling, not you, dont, do not, unsubscribe, remove me, who cares, guess who,
  prefer not,
  porra, caralho, merda, bosta, buceta, puta, foda, fodase, fuder, piroca, cuzao, arrombado, otario, otaria, trouxa,
  idiota, babaca, vagabundo, golpista, golpistas, ladrao, fdp, pqp, sua mae, tua mae, seu pai, teu pai, teu cu, seu cu,
  meu pau, nao quero, nao interessa, nao vou, nao digo, nao importa, nao ligue, nao me, nao obrigado, prefiro nao, parem
`);

/** The sender says that the form itself was a mistake or a test. */
export const DISOWNING = phrases(`
  clicked by accident, clicked this by accident, clicked this by mistake, clicked on accident, didnt mean to submit,
  accidentally clicked, accidental click, submitted by mistake, didnt mean to click, did not mean to click, stop calling,
  stop contacting, stop emailing, stop texting, remove me from, take me off, unsubscribe me, just testing, this is a test,
  test lead, test submission, just here for the, just for the giveaway, not a real person,
  cliquei sem querer, cliquei por engano, enviei por engano, preenchi sem querer, parem de me ligar,
  pare de me ligar, parem de ligar, parem de mandar, me tira dessa lista, me tirem da lista, meu filho clicou, so testando,
  apenas testando, isso e um teste, lead de teste, so quero o brinde, so pelo brinde, so pelo sorteio
`);

/** Customers use these words too ("the pain will not go away"), so they count only when nothing else is said. */
export const BRUSH_OFFS = phrases(`
  not interested, stop, unsubscribe, remove me, wrong number, ignore, do not contact, go away, get lost, bite me, no way,
  leave me alone, didnt sign up, did not sign up, never signed up, only a test, just a test, just want the free,
  only want the free, just want the gift, clicked by mistake,
  nao tenho interesse, sem interesse, nao quero nada, engano, sem querer, apertei sem querer, nao me cadastrei,
  nao solicitei, nao pedi nada, para de me ligar, me tira dessa, me tirem da, meu filho mexeu, apenas um teste, so um teste,
  ignorar, desconsiderar, me deixa em paz, me deixem em paz, me esquece, para de encher, parem de encher,
  cliquei errado
`);

/** Words around a brush-off that bring up no subject of their own. */
export const ASIDES = phrases(`
  i, im, am, me, my, you, your, guys, it, its, this, that, these, is, was, a, the, and, so, for, from, on, with, just, go,
  please, pls, sorry, oops, lol, thanks, thank, no thanks, hi, hello, now, already, again, ad, ads, form, message, number,
  list, mailing, gift, card, prize, stuff, free, giveaway, dont call, do not call, dont contact,
  eu, o, e, foi, por, no, na, em, de, nesse, neste, nisso, isso, esse, essa, este, aqui, favor, desculpa, desculpe,
  obrigado, obrigada, oi, ola, opa, mais, anuncio, anuncios, formulario, mensagem, mensagens, lista, saco, nao quero,
  nao me liga, nao me ligue, nao me liguem
`);

/** How a seller talks, and also a customer who is asked about their own business or income. */
export const SELF_DESCRIPTION = phrases(`
  we offer, we provide, i offer, we sell, our agency, our services, dear sir, i noticed your, i came across your,
  i visited your, your website is, your site is, your page has, special offer, limited time, free audit, guaranteed, earn,
  congratulations, confirm your, check out my, dm me, make money,
  oferecemos, ofereco, vendemos, nossa agencia, nossos servicos, garantido, garantida, resgate
`);

/** How only a seller talks. */
export const SALES_PITCH = phrases(`
  we can help you, i can help you, we can get you, i can get you, we can rank, our team can, dear friend, dear owner,
  dear business owner, dear beneficiary, hello dear, rank your, boost your, grow your, increase your, double your,
  triple your, improve your, redesign your, recover your, verify your, claim your, click here, click the link, click below,
  visit our, check out my profile, check my profile, check my bio, follow me, follow back, subscribe to, join my, join our, join now,
  buy now, order now, act now, sign up now, apply now, get rich, you have won, you won, youve won,
  you have been selected, your page will be, your account will be, your account has been,
  aumente, alavanque, turbine seu, turbine suas, multiplique, dobre seu, ganhe, fature, lucre, invista, compre, aposte,
  clique aqui, clique no link, acesse, confira, cadastre se, inscreva se, aproveite, entre no grupo, entre no nosso,
  me segue, me siga, sigam, sigo de volta, link na bio, voce ganhou, voce foi selecionado, voce foi sorteado,
  vagas limitadas, oportunidade unica, imperdivel, trabalhe em casa, trabalhe de casa, limpe seu nome, sua pagina sera,
  sua conta sera, sua conta foi, regularize
`);

/** What spam sells. Each may also be what a customer came for. */
export const SPAM_GOODS = phrases(`
  seo, backlink, backlinks, guest post, guest posts, link building, first page of google, page of google, website traffic,
  followers, likes, star reviews, email list, email lists, verified leads, bulk sms, crypto, bitcoin, btc, usdt, forex,
  binary options, trading signals, airdrop, passive income, from home, per day, daily profit, profits, returns, casino,
  free spins, jackpot, betting, lottery, prize, gift card, inheritance, million dollars, no credit check, instant approval,
  viagra, cialis, pills, no prescription, replica, porn, nudes, onlyfans, hot singles, hot girls, dating, telegram, cheap,
  community standards,
  seguidores, curtidas, lista de contatos, disparo em massa, disparos, primeira pagina do google, cripto, criptomoedas,
  opcoes binarias, renda extra, dinheiro facil, dinheiro rapido, sem sair de casa, por dia, lucro, robo do pix,
  urubu do pix, pix na hora, tigrinho, cassino, aposta, apostas, bet, bonus, rodadas gratis, plataforma pagando, sinais,
  premio, negativado, negativados, sem consulta, iptv, emagreca, conteudo adulto, acompanhantes
`);

/** How a buyer talks. */
export const ENQUIRY = phrases(`
  i need, we need, i want, we want, id like, i would like, looking for, interested in, quote, estimate, how much, can you,
  could you, can i, can someone, appointment, need help, please help, call me, instead, i prefer,
  preciso, precisamos, quero, queremos, queria, gostaria, procuro, tenho interesse, orcamento, cotacao, quanto custa, voces,
  agendar, me ajuda, me ajudem, me liga, me liguem, prefiro
`);

/** These hold a buyer's words, and mean the opposite. */
export const NO_ENQUIRY = phrases(`
  not interested in, not looking for, dont call me, do not call me, never call me,
  nao quero, nao queria, nao preciso, nao tenho interesse, nao me liga, nao me liguem, so quero o brinde
`);
