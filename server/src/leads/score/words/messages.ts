import { phrases } from '../text';

/** Aimed at the advertiser. A customer may swear about their boiler, so bare swear words are not here. */
export const ABUSE = phrases(`
  fuck you, fuck off, fuck u, fuck this, fuck your, fuck yourself, fuckyou, fuckoff, f off, screw you, piss off, eat shit,
  suck my, kiss my ass, go to hell, go away, get lost, bite me, stfu, gtfo, leave me alone, none of your business,
  mind your business, mind your own business, nunya, nonya, noneya, stop spamming, stop showing me, stop these ads,
  stop the ads, stop your ads,
  vai se foder, vai se fuder, vao se foder, vao se fuder, vai se ferrar, vai se lascar, vai se catar, vai tomar no,
  toma no cu, vai a merda, vai pra merda, vai cagar, vai pro inferno, vsf, vtnc, vtmnc, seus otarios, seus trouxas,
  bando de ladrao, bando de ladroes, bando de golpistas, nao te interessa, nao e da sua conta, me deixa em paz,
  me deixem em paz, me esquece, para de encher, parem de encher, nao enche o saco, parem de me mostrar, chega de anuncio
`);

/** No name holds these, though an honest message might. Dick, Cox, Pinto and Rola are names, and are left out. */
export const RUDE_IN_A_NAME = phrases(`
  fuck, fucker, fucking, motherfucker, shit, bullshit, bitch, asshole, dumbass, dickhead, cunt, penis, vagina, boobs, poop,
  poopy, fart, butthole, idiot, stupid, loser, scam, scammer, scammers, sucks, your mom, ur mom, your mother, your mum,
  no thanks, no thank you, no way, not interested, not telling, not you, dont, do not, stop, unsubscribe, remove me,
  who cares, guess who, prefer not,
  porra, caralho, merda, bosta, buceta, puta, foda, fodase, foder, fuder, piroca, cuzao, arrombado, otario, otaria, trouxa,
  idiota, babaca, corno, vagabundo, golpe, golpista, golpistas, ladrao, lixo, fdp, pqp, sua mae, tua mae, seu pai, teu pai,
  teu cu, seu cu, meu pau, nao quero, nao interessa, nao vou, nao digo, nao importa, nao ligue, nao me, nao obrigado,
  prefiro nao, parem, para de, pare de
`);

/** The sender says that this is no enquiry. */
export const DISOWNING = phrases(`
  clicked by accident, clicked by mistake, clicked this by accident, clicked this by mistake, clicked on accident,
  accidentally clicked, accidental click, submitted by mistake, didnt mean to click, did not mean to click, didnt sign up,
  did not sign up, never signed up, stop calling, stop contacting, stop emailing, stop texting, remove me from, take me off,
  unsubscribe me, just testing, this is a test, only a test, test lead, test submission, ignore this, just here for the,
  just want the free, only want the free, just want the gift, just for the giveaway, not a real person,
  cliquei sem querer, cliquei por engano, cliquei errado, apertei sem querer, foi sem querer, foi engano, enviei por engano,
  preenchi sem querer, nao me cadastrei, nao solicitei, nao pedi nada, parem de me ligar, pare de me ligar,
  para de me ligar, parem de ligar, parem de mandar, me tira dessa, me tirem da, meu filho clicou, meu filho mexeu,
  so testando, apenas testando, apenas um teste, so um teste, isso e um teste, lead de teste, favor ignorar,
  favor desconsiderar, so quero o brinde, so pelo brinde, so pelo sorteio
`);

/** The same, but only as the whole answer: "not interested in leasing" is a customer. */
export const DISOWNING_ANSWERS = phrases(`
  not interested, im not interested, i am not interested, stop, unsubscribe, remove me, wrong number, please ignore,
  do not contact, do not contact me, nao tenho interesse, sem interesse, nao quero nada, engano, sem querer
`);

/** How a seller talks. */
export const SALES_PITCH = phrases(`
  we offer, we provide, i offer, we sell, we can help you, i can help you, we can get you, i can get you, we can rank,
  our agency, our services, our team can, dear sir, dear friend, dear owner, dear business owner, dear beneficiary,
  hello dear, i noticed your, i came across your, i visited your, your website is, your site is, rank your, boost your,
  grow your, increase your, double your, triple your, improve your, redesign your, recover your, verify your, claim your,
  confirm your, click here, click the link, click below, visit our, check out my, check my, follow me, follow back,
  subscribe to, join my, join our, join now, buy now, order now, act now, sign up now, apply now, dm me, limited time,
  special offer, free audit, guaranteed, earn, make money, get rich, you have won, you won, youve won,
  you have been selected, congratulations, your page will be, your page has, your account will be, your account has been,
  oferecemos, ofereco, vendemos, nossa agencia, nossos servicos, aumente, alavanque, turbine, multiplique, dobre seu,
  ganhe, fature, lucre, invista, compre, aposte, clique aqui, clique no link, acesse, confira, cadastre se, inscreva se,
  aproveite, resgate, entre no grupo, entre no nosso, me segue, me siga, sigam, sigo de volta, link na bio, garantido,
  garantida, voce ganhou, voce foi selecionado, voce foi sorteado, vagas limitadas, oportunidade unica, imperdivel,
  trabalhe em casa, trabalhe de casa, limpe seu nome, sua pagina sera, sua conta sera, sua conta foi, regularize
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
  preciso, precisamos, quero, queria, gostaria, procuro, tenho interesse, orcamento, quanto custa, voces
`);
