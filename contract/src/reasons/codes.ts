export const REASON_GROUPS = ['browser', 'network', 'repetition', 'behaviour', 'rule', 'favour'] as const;
export type ReasonGroup = (typeof REASON_GROUPS)[number];

/** Every reason that a visit's score can have, with the kind of evidence that it rests on. */
export const GROUP_OF_REASON = {
  webdriver: 'browser',
  headless: 'browser',
  automation_traces: 'browser',
  declared_bot: 'browser',
  http_library: 'browser',
  system_mismatch: 'browser',
  engine_mismatch: 'browser',
  worker_mismatch: 'browser',
  agent_mismatch: 'browser',
  emulated_screen: 'browser',
  emulated_touch: 'browser',
  no_pointer: 'browser',
  software_graphics: 'browser',
  debugger: 'browser',

  hosting: 'network',
  vpn: 'network',
  proxy: 'network',
  tor: 'network',
  foreign_clock: 'network',

  repeat_device: 'repetition',
  repeat_address: 'repetition',
  repeat_range: 'repetition',
  repeat_hidden: 'repetition',
  same_ad_again: 'repetition',
  click_volume: 'repetition',
  rotating_addresses: 'repetition',
  click_farm: 'repetition',
  clockwork: 'repetition',
  repeat_conversions: 'repetition',

  no_input: 'behaviour',
  quick_exit: 'behaviour',
  no_script: 'behaviour',
  no_assets: 'behaviour',
  alike_visits: 'behaviour',
  mechanical_pointer: 'behaviour',
  suspect_placement: 'behaviour',
  instant_conversion: 'behaviour',
  junk_answers: 'behaviour',

  rule_click_limit: 'rule',
  rule_country: 'rule',
  rule_vpn: 'rule',
  marked_fake: 'rule',

  read: 'favour',
  browsed: 'favour',
  converted: 'favour',
  customer: 'favour',
  forgiven: 'favour',
  allowlisted: 'favour',
  marked_real: 'favour',
} as const satisfies Record<string, ReasonGroup>;
export type ReasonCode = keyof typeof GROUP_OF_REASON;

export interface ReasonWords {
  title: string;
  detail: string;
}

/** A title and a sentence for each reason. `{name}` stands for one of its `params`. */
export type ReasonTexts = Record<ReasonCode, [title: string, detail: string]>;
