import { phrases } from '../text';

/** Characters, famous people whose names nobody shares, and puns. They count wherever they stand in a name. */
export const BORROWED_NAMES = phrases(`
  mickey mouse, minnie mouse, donald duck, daffy duck, bugs bunny, elmer fudd, porky pig, peppa pig, scooby doo, spongebob,
  sponge bob, squarepants, squidward, patrick star, homer simpson, bart simpson, marge simpson, ned flanders,
  fred flintstone, eric cartman, winnie the pooh, kermit the frog, big bird, cookie monster, buzz lightyear, shrek, pikachu,
  ash ketchum, super mario, hello kitty, naruto uzumaki, sasuke uchiha, son goku, darth vader, luke skywalker,
  anakin skywalker, obi wan, han solo, chewbacca, gandalf, frodo, bilbo baggins, dumbledore, voldemort, hermione granger,
  ron weasley, sherlock holmes, indiana jones, jack sparrow, forrest gump, rocky balboa, marty mcfly, willy wonka,
  ronald mcdonald, tyler durden, saul goodman, dwight schrute, mclovin, superman, spiderman, spider man, iron man,
  ironman, wonder woman, captain america, deadpool, santa claus, easter bunny, tooth fairy, jesus christ,
  elon musk, jeff bezos, mark zuckerberg, donald trump, donald j trump, joe biden, barack obama, vladimir putin, kim jong un,
  adolf hitler, bin laden, abraham lincoln, abe lincoln, albert einstein, elvis presley, kanye west, kim kardashian,
  lady gaga, snoop dogg, justin bieber, rick astley, lionel messi, lebron james, queen elizabeth, napoleon bonaparte,
  ben dover, bend over, eileen dover, hugh jass, hugh janus, hugh mungus, seymour butts, seymour butz, mike hawk, mike rotch,
  mike oxlong, mike oxmaul, mike litoris, moe lester, phil mccracken, phil mccrackin, dixie normous, dixie normus,
  barry mckockiner, heywood jablome, jack mehoff, jack meoff, amanda hugginkiss, amanda huggenkiss, anita bath, anita dick,
  ivana tinkle, ip freely, i p freely, al coholic, oliver klozoff, harry balls, harry balzac, joe mama, yo mama, deez nuts,
  deez nutz, ligma, sugma, bofa, big chungus, skibidi, chuck e cheese,
  pato donald, tio patinhas, pernalonga, pica pau, bob esponja, lula molusco, homem aranha, homem de ferro, super homem,
  mulher maravilha, capitao america, capitao nascimento, papai noel, coelhinho da pascoa, saci perere, mula sem cabeca,
  branca de neve, chapeuzinho vermelho, galinha pintadinha, seu madruga, dona florinda, professor girafales, chapolin,
  chaves do oito, agostinho carrara, didi moco, ze ruela, ze mane, ze das couves, ze da manga, ze droguinha, jesus cristo,
  jair bolsonaro, jair messias bolsonaro, lula da silva, dilma rousseff, neymar jr, neymar junior, ronaldinho gaucho,
  xuxa meneghel, ivete sangalo, pabllo vittar, pedro alvares cabral,
  jacinto leite aquino, aquino rego, paula tejano, paula tejando, paula dentro, paula vadao, cuca beludo, tomas turbando,
  thomas turbando, tomas turbano, oscar alho, simas turbo, deide costa, elma maria pinto, isadora pinto duro,
  mila ascaro, giuseppe cadura, power guido, paulo brificado, kiko lindo, rolando escada, rolando lero, um dois tres
`);

/** Borrowed when they are the whole name: "Bruce Wayne Tillman" and "Maria Chaves" are real. */
export const BORROWED_WHOLE_NAMES = phrases(`
  bruce wayne, clark kent, tony stark, harry potter, peter pan, john wick, john cena, chuck norris, bill gates, steve jobs,
  cristiano ronaldo, mike hunt, dom pedro, batman, god, satan, santa, hulk, yoda, goku, vegeta, naruto, sonic, goofy, popeye, tarzan, zorro,
  joker, obama, trump, hitler, deus, diabo, capeta, coringa, pateta, cebolinha, cascao, faustao, tiririca, bolsonaro, pele,
  chico bento, jacinto pinto, jacinto leite, decio pinto
`);

/** Famous, and also on real birth certificates. */
export const SHARED_FAMOUS_NAMES = phrases(`
  john smith, james bond, peter parker, peter griffin, lisa simpson, walter white, michael scott, jon snow, john snow,
  bruce banner, steve rogers, rick sanchez, charlie brown, robin hood, jason bourne, michael jackson, michael jordan,
  taylor swift, tom cruise, brad pitt, will smith, bruce lee, bob marley, george washington, jack daniels, justin case,
  joe king, silvio santos, roberto carlos, ayrton senna, gusttavo lima, luan santana, neymar, anitta, xuxa, lula, chaves,
  messi, caio pinto, armando pinto
`);

export const FICTIONAL_MAIL_DOMAINS = phrases(`
  hogwarts, wayne enterprises, wayne corp, stark industries, avengers, daily planet, daily bugle, gotham, batcave,
  krusty krab, bikini bottom, dunder mifflin, death star, north pole, polo norte, whitehouse, konoha, mordor, wakanda
`);
