import type { ReasonTexts } from './codes';

export const en: ReasonTexts = {
  webdriver: ['Automated browser', 'The browser reported that a program was controlling it.'],
  headless: [
    'Browser with no screen',
    'The visit came from a browser that runs without a window. Only programs use those.',
  ],
  automation_traces: ['Automation tool', 'The page held traces of {tool}, a tool that operates browsers.'],
  declared_bot: [
    'Declared bot',
    'The visitor said that it is a bot, and it is not one that a search engine or ad platform runs.',
  ],
  http_library: ['A program, not a browser', 'The page was fetched by {tool}, a tool for programmers.'],
  system_mismatch: ['Disguised system', 'The browser claimed to run on {claimed}, but runs on {actual}.'],
  engine_mismatch: ['Disguised browser', 'The browser claimed to be {claimed}, but works like another one.'],
  worker_mismatch: ['Two identities', 'Asked twice what it is, the browser gave two different answers.'],
  agent_mismatch: ['False browser name', 'The visit gave the name of one browser, but another one opened the page.'],
  emulated_screen: ['Simulated screen', 'The window was larger than the screen it claimed to be on.'],
  emulated_touch: ['Simulated phone', 'The device claimed to be a phone or tablet, but has no real touch screen.'],
  no_pointer: ['No mouse', 'The computer had no mouse, touchpad or touch screen.'],
  software_graphics: [
    'No graphics card',
    'The device had no graphics card, which is usual on servers and virtual machines.',
  ],
  debugger: [
    'Developer tool connected',
    'A tool that can control the browser was connected to it. Bots are run this way, and developers use it too.',
  ],

  hosting: [
    'Data-centre address',
    'The address belongs to a company that rents out servers. Bots run there, and customers rarely do.',
  ],
  vpn: ['VPN', 'The visitor hid their address behind a VPN. Many real customers do so too.'],
  proxy: ['Proxy', 'The visit was passed on by another computer, which hides where it came from.'],
  tor: ['Tor network', 'The visit came through Tor, which hides who and where the visitor is.'],
  foreign_clock: [
    'Clock from elsewhere',
    'The device’s clock is set to {timeZone} time, but its address is in another country ({country}). That also happens to travellers.',
  ],

  repeat_device: ['Repeated clicks', 'This device clicked your ads {clicks} times.'],
  repeat_address: [
    'Repeated clicks from one address',
    'Your ads were clicked {clicks} times from this address, apparently by the same visitor.',
  ],
  repeat_range: [
    'Clicks from neighbouring addresses',
    'Your ads were clicked {clicks} times from {addresses} addresses in the range {range}.',
  ],
  repeat_hidden: [
    'Returns in disguise',
    'The same kind of device clicked your ads {clicks} times while hiding where it is.',
  ],
  same_ad_again: [
    'The same ad again and again',
    'This visitor clicked the same ad {clicks} times in a row, often minutes apart, and never opened a second page.',
  ],
  click_volume: ['More clicks than a customer makes', 'There were {clicks} clicks within {hours}.'],
  rotating_addresses: [
    'One device, many addresses',
    'The same kind of device clicked from {addresses} addresses in a row, and hardly ever used the page.',
  ],
  click_farm: ['Devices working together', '{devices} related devices keep clicking your ads, and none of them buys.'],
  clockwork: ['Clockwork timing', 'The last {clicks} clicks came at even intervals of about {seconds}.'],
  repeat_conversions: [
    'More conversions than a customer makes',
    'This device converted {conversions} times within {hours}.',
  ],

  no_input: ['No activity', 'The page was open for {seconds} with no touch, scroll, key or mouse movement.'],
  quick_exit: ['Left quickly', 'The visitor left after {seconds}.'],
  no_script: [
    'Ran no script',
    'Only your server log shows this visit. That also happens to people with an ad blocker.',
  ],
  no_assets: [
    'Loaded no pictures or styles',
    'The visitor fetched the page and nothing that is on it. Most of your visitors load the rest too.',
  ],
  alike_visits: [
    'Visits all alike',
    '{visits} related visits each lasted about {seconds}. Your other visitors vary far more.',
  ],
  suspect_placement: [
    'Suspect placement',
    'The ad was shown on {placement}. Hardly any of its {clicks} visitors read the page, while elsewhere {percent}% do.',
  ],
  mechanical_pointer: [
    'Mechanical mouse',
    'The mouse moved in straight lines at an even speed. No hand moves that way.',
  ],
  instant_conversion: ['Converted too quickly', 'The conversion came from a server, {seconds} after landing.'],
  junk_answers: ['Junk in the form', 'The answers in the form look made up, or like spam.'],

  rule_click_limit: ['Over your click limit', 'This was click {clicks} within {hours}, and your limit is {limit}.'],
  rule_country: ['Outside your countries', 'The click came from a country that you do not serve ({country}).'],
  rule_vpn: ['Your VPN rule', 'You chose to treat every click through a VPN as fake.'],
  marked_fake: ['Marked Fake by you', 'You marked a conversion of this visit as fake.'],

  read: ['Read the site', 'The visitor used the site for {seconds}.'],
  browsed: ['Opened more pages', 'Your server log shows that the visitor went on to other pages.'],
  converted: ['Converted', 'Your site reported a sale or sign-up in this visit.'],
  customer: ['Known customer', 'This device bought or signed up in another recent visit.'],
  forgiven: ['Unblocked by you', 'You unblocked this address, so its earlier clicks no longer count.'],
  allowlisted: ['Always allowed', 'This visitor is on your allowlist.'],
  marked_real: ['Marked Real by you', 'You marked a conversion of this visit as real.'],
};
