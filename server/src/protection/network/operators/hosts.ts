import { numbersIn } from './numbers';

export const HOSTS = numbersIn(`
  Amazon 16509 14618 8987, Google 396982 15169 19527, Microsoft 8075, Oracle 31898, IBM 36351, Alibaba 45102 37963,
  Tencent 132203 45090, Huawei 136907 55990, BytePlus 150436, DigitalOcean 14061, Linode 63949, Vultr 20473, OVH 16276,
  Hetzner 24940 213230 212317, Scaleway 12876, Contabo 51167 40021 141995, netcup 197540, IONOS 8560, Hostinger 47583,
  Leaseweb 60781 28753 30633 7203 395954 396362 59253 205544, Cloudflare 13335, Akamai 20940 16625 36183, Fastly 54113,
  smaller hosts 36352 8100 53667 46562 29802 40676 18779 21859 199524 202422 49981 43350 50673 49505 9123 26496 398101
    46606 26347 22612 19318 32244 33070 19994 63023 25369 42708 51852 55286 35916 54825 62904 27715 262287 396356
    35908 46261 61317 23352 4694 25820 46475 397373 204957 21100 32475 13213 64286 29182 36236 204601 27257 23470 31034
    49544 3223 62005 18978 39572 57169 24961 46844 23033 202448 49453 201814 32181 9370 18450 32097 35415 37153 33387
    32489 42532 210558 37518 48031 35048
`);

export const HOST_NAME =
  /(?<!\bg)host(?!el)|(?<!ob)server|\bvps|\bvds\b|(?<!(st|saint|mc)\.? ?)cloud|data ?cent(er|re)|coloc|dedicated|hospedagem/i;

/** Companies with many numbers, none of which serves homes. */
export const HOST_BRAND =
  /^(amazon(\.com| data)|leaseweb|kamatera|rackspace|hetzner|ovh|contabo|melbikomas|velia\.net)\b/i;

/** People's own connections, which a name or a stale list would take for hosting. */
export const NOT_HOSTS = numbersIn(`Google Fiber 16591, Afrihost 37611, Vero 263032, Aire Networks 29119`);

export const VPNS = numbersIn(`
  Surfshark 209854, Nord 136787 207137 147049 141039, Proton 208172 209103 199218, Mullvad 216025 39351,
  other operators 22363 397540 198605 62651 22781,
  hosts that mostly carry VPNs 9009 60068 212238 206092 62240 11878 136557 137409 203020 43357
`);

/** Names that begin with the word belong to ordinary ISPs. */
export const VPN_NAME = /.vpn\b/i;

export const TOR_HOSTS = numbersIn(`exit operators 60729 208323 4224 396507 401401 215125 205100 210731 198093 62744`);
