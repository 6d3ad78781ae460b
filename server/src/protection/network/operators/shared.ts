import { numbersIn } from './numbers';

/** By number only: unrelated companies are named Starlink and Hughes. */
export const SATELLITES = numbersIn(`
  Starlink 14593 27277 45700, Viasat 7155 40306 16491 40311 273754, Hughes 6621 1358 63062 265705 12440 28613 266417,
  others 29286 201935 12684 60725 22351 800 31515 5377 197991 64294
`);

/** Companies' web filters, public Wi-Fi, and the proxies of Opera Mini. */
export const GATEWAYS = numbersIn(`
  Zscaler 22616 53813 62044 53444 62907, Netskope 55256, Cisco Umbrella 36692 25605, Cato 13150 138627,
  iboss 396253 202276 137922, Forcepoint 44444 13448, Menlo 62654, Skyhigh 14600,
  The Cloud 41012, Boingo 23027 395450 32841, Icomera 398830, Gogo 11167, Opera 39832 21837
`);

/** Networks that serve phones alone, or mostly. */
export const CARRIERS = numbersIn(`
  US: Verizon 6167 22394, AT&T 20057, Dish 398378
  CA: Bell 36522, Freedom 20365
  BR: Vivo 26599, TIM 26615, Claro 22085
  MX: Telcel 28403, AT&T 28469, Movistar 7438, Altan 265540
  AR: Claro 11664, Movistar 262175
  CO: Claro 26611, Tigo 27831, WOM 271773
  CL: Entel 27925, Movistar 27680, Claro 27995, WOM 52341
  PE: Entel 21575, Bitel 262210
  GB: EE 12576, Three 206067 60339, Vodafone 25135, O2 35228 29180
  IE: Three 13280
  DE: O2 12638
  FR: Free 51207
  IT: TIM 16232, Wind Tre 24608, Iliad 29447
  PT: MEO 42863
  NL: Odido 31615
  PL: Play 39603, Plus 8374
  AT: Drei 25255
  SE: Tre 44034
  HU: Yettel 213155
  GR: Cosmote 29247
  TR: Vodafone 15897
  UA: Vodafone 21497, lifecell 34058
  RU: MegaFon 31133 25159, Beeline 16345
  IN: Jio 55836, Airtel 45609, Vi 38266 45271
  ID: Telkomsel 23693, Indosat 4761, XL 24203, Tri 45727, Smartfren 18004
  PH: Smart 10139, Globe 4775 132199
  TH: AIS 131445, dtac 24378, True 132061 132618
  MY: Digi 4818, Celcom 10030
  JP: Docomo 9605
  KR: SK Telecom 9644, LG 17853
  TW: FarEasTone 9674
  AU: Vodafone 133612
  ZA: Rain 37105
  GH: MTN 30986
  NG: Glo 37148
  MA: Orange 36925, Inwi 36884
  AO: Unitel 37119
`);

export const CARRIER_NAME = new RegExp(
  [
    String.raw`\bmobile\b|\bm[oó]vil|\bm[oó]vel\b|cell?ular|cell\b|\b(gsm|pcs|lte)\b|\btt mobil\b|mobilais`,
    String.raw`\b(mtn|zain|jio|robi|tigo)\b|airtel|vodacom|safaricom|digicel|grameenphone|banglalink|axiata`,
    'hutchison|mobifone|mobitel|mobilink|movicel|rightel',
  ].join('|'),
  'i',
);

/** Networks that serve both homes and phones under one number. */
export const MIXED_CARRIERS = numbersIn(`
  US: AT&T 7018
  CA: Rogers 812, Telus 852, Bell 577, Videotron 5769
  AR: Personal 7303
  CO: Movistar 3816
  UY: Antel 6057
  DO: Claro 6400, Altice 28118
  GT: Claro 14754
  PY: Tigo 23201, Personal 27895
  GB: BT and EE 2856
  DE: Telekom 3320
  FR: SFR 15557, Bouygues 5410
  IT: Wind Tre 1267
  ES: Yoigo 15704, Digi 57269
  PT: NOS 2860
  NL: KPN 1136, Odido 50266
  BE: Proximus 5432
  CH: Swisscom 3303, Sunrise 6730
  AT: A1 8447, Magenta 8412
  DK: TDC 3292
  FI: Elisa 719, DNA 16086
  CZ: O2 5610
  SK: Telekom 6855
  HU: Telekom 5483, One 21334
  HR: Telekom 5391
  RO: Digi 8708
  UA: Kyivstar 15895
  RU: MTS 8359
  IL: Partner 12400, Cellcom 1680
  SA: STC 25019 39891
  AE: Etisalat 5384, du 15802
  MA: Maroc Telecom 6713 36903
  IN: BSNL 9829
  VN: VNPT 45899
  MY: Maxis 9534
  CN: Telecom 4134, Unicom 4837
  JP: KDDI 2516, SoftBank 17676
  KR: KT 4766
  AU: Telstra 1221, Optus 4804
  NZ: One 9500, Spark 4771
  ZA: Telkom 37457
`);

export const MIXED_CARRIER_NAME =
  /vodafone|^orange\b(?! (county|business))|telef[oó]nica|movistar|\b(claro|entel|telia|tele2)\b|telenor|ooredoo|etisalat|viettel|megafon/i;

/** The home broadband of companies whose names the patterns above match. */
export const FIXED_LINES = numbersIn(`
  BR: Claro 28573 4230, Vivo 18881 27699 10429 19182 11706
  GB: Vodafone 5378
  ES: Vodafone 6739
  NL: Ziggo 33915
  TR: Vodafone 8386
  CL: Movistar 7418
  IN: Airtel 24560 9498
`);
