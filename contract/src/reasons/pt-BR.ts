import type { ReasonTexts } from './codes';

export const ptBR: ReasonTexts = {
  webdriver: ['Navegador automatizado', 'O navegador informou que estava sendo controlado por um programa.'],
  headless: ['Navegador sem tela', 'A visita veio de um navegador que roda sem janela, usado apenas por programas.'],
  automation_traces: [
    'Ferramenta de automação',
    'A página tinha vestígios do {tool}, uma ferramenta que opera navegadores.',
  ],
  declared_bot: [
    'Robô declarado',
    'O visitante se identificou como robô e não é de nenhum buscador ou plataforma de anúncios.',
  ],
  http_library: [
    'Um programa, não um navegador',
    'A página foi acessada pelo {tool}, uma ferramenta de programadores.',
  ],
  system_mismatch: ['Sistema disfarçado', 'O navegador disse rodar em {claimed}, mas roda em {actual}.'],
  engine_mismatch: ['Navegador disfarçado', 'O navegador disse ser o {claimed}, mas funciona como outro.'],
  worker_mismatch: ['Duas identidades', 'Consultado duas vezes, o navegador se identificou de duas formas diferentes.'],
  agent_mismatch: ['Nome de navegador falso', 'A visita informou o nome de um navegador, mas outro abriu a página.'],
  emulated_screen: ['Tela simulada', 'A janela era maior do que a tela em que dizia estar.'],
  emulated_touch: [
    'Celular simulado',
    'O dispositivo disse ser um celular ou tablet, mas não tem uma tela de toque de verdade.',
  ],
  no_pointer: ['Sem mouse', 'O computador não tinha mouse, touchpad nem tela de toque.'],
  software_graphics: [
    'Sem placa de vídeo',
    'O dispositivo não tinha placa de vídeo, o que é comum em servidores e máquinas virtuais.',
  ],
  debugger: [
    'Ferramenta de desenvolvedor conectada',
    'Uma ferramenta capaz de controlar o navegador estava conectada a ele. Robôs são operados assim, e desenvolvedores também a usam.',
  ],

  hosting: [
    'Endereço de data center',
    'O endereço é de uma empresa que aluga servidores. Isso é comum em robôs e raro em clientes.',
  ],
  vpn: ['VPN', 'O visitante escondeu o endereço atrás de uma VPN. Muitos clientes reais também fazem isso.'],
  proxy: ['Proxy', 'A visita foi repassada por outro computador, que esconde a origem dela.'],
  tor: ['Rede Tor', 'A visita veio pelo Tor, que esconde quem é o visitante e onde ele está.'],
  foreign_clock: [
    'Relógio de outro lugar',
    'O dispositivo usa o horário de {timeZone}, mas o endereço é de outro país ({country}). Isso também acontece com quem viaja.',
  ],

  repeat_device: ['Cliques repetidos', 'Este dispositivo clicou {clicks} vezes nos seus anúncios.'],
  repeat_address: [
    'Cliques repetidos de um endereço',
    'Seus anúncios receberam {clicks} cliques deste endereço, aparentemente do mesmo visitante.',
  ],
  repeat_range: [
    'Cliques de endereços vizinhos',
    'Seus anúncios receberam {clicks} cliques de {addresses} endereços da faixa {range}.',
  ],
  repeat_hidden: [
    'Volta disfarçado',
    'O mesmo tipo de dispositivo clicou {clicks} vezes nos seus anúncios, escondendo onde está.',
  ],
  same_ad_again: [
    'Sempre o mesmo anúncio',
    'Este visitante clicou {clicks} vezes seguidas no mesmo anúncio, várias com minutos de intervalo, e nunca abriu uma segunda página.',
  ],
  click_volume: ['Mais cliques do que um cliente faria', 'Foram {clicks} cliques em até {hours}.'],
  rotating_addresses: [
    'Um dispositivo, muitos endereços',
    'O mesmo tipo de dispositivo clicou de {addresses} endereços seguidos e quase nunca usou a página.',
  ],
  click_farm: [
    'Dispositivos agindo em conjunto',
    '{devices} dispositivos relacionados não param de clicar nos seus anúncios, e nenhum deles compra.',
  ],
  clockwork: ['Ritmo de relógio', 'Os últimos {clicks} cliques vieram em intervalos regulares de cerca de {seconds}.'],
  repeat_conversions: [
    'Mais conversões do que um cliente faz',
    'Este dispositivo converteu {conversions} vezes em {hours}.',
  ],

  no_input: [
    'Nenhuma atividade',
    'A página ficou aberta por {seconds} sem toque, rolagem, tecla ou movimento do mouse.',
  ],
  quick_exit: ['Saiu rápido', 'O visitante saiu depois de {seconds}.'],
  no_script: [
    'Não executou o script',
    'Só o log do seu servidor mostra esta visita. Isso também acontece com quem usa bloqueador de anúncios.',
  ],
  no_assets: [
    'Não carregou imagens nem estilos',
    'O visitante baixou a página e nada do que há nela. A maioria dos seus visitantes carrega o resto também.',
  ],
  alike_visits: [
    'Visitas todas iguais',
    '{visits} visitas relacionadas duraram cerca de {seconds} cada. Seus outros visitantes variam muito mais.',
  ],
  suspect_placement: [
    'Posicionamento suspeito',
    'O anúncio apareceu em {placement}. Quase nenhum dos {clicks} visitantes vindos de lá leu a página, enquanto nos outros {percent}% leem.',
  ],
  mechanical_pointer: [
    'Mouse mecânico',
    'O mouse se moveu em linhas retas e com velocidade constante, o que uma mão não faz.',
  ],
  instant_conversion: ['Converteu rápido demais', 'A conversão veio de um servidor, {seconds} depois da chegada.'],
  junk_answers: ['Lixo no formulário', 'As respostas do formulário parecem inventadas ou spam.'],

  rule_click_limit: [
    'Acima do seu limite de cliques',
    'Este foi o {clicks}º clique em {hours}, e o seu limite é {limit}.',
  ],
  rule_country: ['Fora dos seus países', 'O clique veio de um país que você não atende ({country}).'],
  rule_vpn: ['Sua regra de VPN', 'Você escolheu tratar como falso todo clique feito por VPN.'],
  marked_fake: ['Marcada como falsa por você', 'Você marcou uma conversão desta visita como falsa.'],

  read: ['Leu o site', 'O visitante usou o site por {seconds}.'],
  browsed: ['Abriu outras páginas', 'O log do seu servidor mostra que o visitante seguiu para outras páginas.'],
  converted: ['Converteu', 'Seu site registrou uma venda ou um cadastro nesta visita.'],
  customer: ['Cliente conhecido', 'Este dispositivo comprou ou se cadastrou em outra visita recente.'],
  forgiven: [
    'Desbloqueado por você',
    'Você desbloqueou este endereço, então os cliques anteriores dele não contam mais.',
  ],
  allowlisted: ['Sempre permitido', 'Este visitante está na sua lista de permitidos.'],
  marked_real: ['Marcada como real por você', 'Você marcou uma conversão desta visita como real.'],
};
