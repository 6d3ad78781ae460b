import type { NotificationTexts } from './wording';

const LEAD_LABELS = { unreviewed: 'Waiting for your review.', real: 'Marked as real.', fake: 'Marked as fake.' };

const wordings: NotificationTexts['wordings'] = {
  lead: ({ one, count, site, lead }) => [
    one ? 'New lead' : `${count} new leads`,
    lead
      ? `${lead.form || 'A form'} on ${site}, fraud score ${lead.score}. ${LEAD_LABELS[lead.label]}`
      : `${one ? 'A lead' : `${count} leads`} came in for ${site}.`,
    lead ? '' : 'Tap to review it.',
  ],
  blockAdded({ one, count, site, value, isExcluded, isWaiting }) {
    const offender = one ? value : `The latest, ${value},`;
    if (isExcluded)
      return [one ? 'Fake click blocked' : `${count} offenders caught`, `${offender} was blocked on ${site}.`];
    return [
      one ? 'Fake click caught' : `${count} offenders caught`,
      `${offender} was caught on ${site}${isWaiting ? ', and is not excluded in Google Ads yet' : ''}.`,
    ];
  },
  blocksRotated: ({ one, count, site }) => [
    'The exclusion list is nearly full',
    `${one ? 'The oldest auto block' : `The ${count} oldest auto blocks`} of ${site} made room for new offenders.`,
  ],
  syncFailed: ({ one, count, site, value, isExcluded }) => [
    one ? 'A block did not reach Google Ads' : `${count} blocks did not reach Google Ads`,
    isExcluded
      ? `${value} has since been excluded from the ads of ${site}.`
      : `${value} can still see the ads of ${site}.`,
    isExcluded ? '' : 'Tap to see why and retry.',
  ],
  connectionExpired: ({ site, platform, cause }) => [
    `Reconnect ${platform}`,
    `The connection of ${site} has stopped working. Protection and figures wait until you reconnect. ${cause}`,
  ],
  connectionExpiring: ({ one, count, site, platform }) => [
    `${platform} access ends in ${one ? 'a day' : `${count} days`}`,
    `Reconnect ${site} now to stay protected.`,
  ],
  trackerQuiet: ({ none, count, site }) => [
    'The tracker has gone quiet',
    none
      ? `No visit has arrived from ${site} for days. Check that the snippet is still on the site.`
      : `Google reports ${count} clicks, but none arrived from ${site}. Check that the snippet is still on the site.`,
  ],
  logQuiet: ({ none, count, site }) => [
    'The server log has stopped arriving',
    none
      ? `No log has arrived from ${site} for days. Send it again, or install the snippet.`
      : `Google reports ${count} clicks on ${site} for which no log has arrived. Send it again, or install the snippet.`,
  ],
  fraudSpike: ({ site, day, rate, usualRate, sources, reason }) => [
    'Fraud spike',
    `${rate} of the ad clicks on ${site} were fake on ${day}. The usual rate is ${usualRate}.` +
      (sources && ` Most of the rise came from ${sources}.`) +
      (reason && ` Main sign: ${reason}.`),
  ],
  quotaSpent: ({ site }) => [
    'The Google Ads quota is spent',
    `Blocks and figures for ${site} are waiting, and resume as the quota frees up.`,
  ],
  listFull: ({ site }) => [
    "Google's list is full",
    `New offenders can still see the ads of ${site}.`,
    'Tap to make room on the exclusion list.',
  ],
  removalFailed: ({ one, count, site, value }) => [
    one ? 'Google Ads did not remove a block' : `Google Ads did not remove ${count} blocks`,
    `${value} still cannot see the ads of ${site}.`,
    'Tap to see why.',
  ],
  stillExcluded: ({ one, count, site, value }) => [
    one ? 'An unblocked address is still excluded' : `${count} unblocked addresses are still excluded`,
    `${value} was also excluded outside Clickweir, so it cannot see the ads of ${site}.`,
    "Tap to open Google's list.",
  ],
  disconnectHeld: ({ site, value }) => [
    'Disconnecting Meta Ads is on hold',
    `Meta will not take the audience for ${site} out of ${value}.`,
    'Tap to retry, or to disconnect anyway.',
  ],
  leftBehind: ({ one, count, value, platform, account }) => [
    one ? `An entry stays in ${platform}` : `${count} entries stay in ${platform}`,
    `We could not remove ${one ? 'this' : 'these'} from account ${account}: ${value}. The whole list is in your email.`,
  ],
  accountProblem: ({ site, platform, cause }) => [
    `Your ${platform} account needs attention`,
    `Protection of ${site} is waiting. ${cause}`,
  ],
  leadsStopped: ({ site, value }) => [
    'Leads have stopped arriving',
    `Meta no longer lets us read the leads of ${value} for ${site}.`,
    'Tap to see how to restore Leads Access.',
  ],
  suspectPlacement: ({ one, count, site, value }) => [
    one ? 'A suspect placement' : `${count} suspect placements`,
    `Ad clicks from ${value}${one ? '' : ' and others'} bring ${site} hardly any readers.`,
    'Tap to see why.',
  ],
  placementSyncFailed: ({ one, count, site, value }) => [
    one
      ? 'A change to a placement did not reach Google Ads'
      : `Changes to ${count} placements did not reach Google Ads`,
    `Check whether ${value} can show the ads of ${site}.`,
  ],
  placementStillExcluded: ({ one, count, site, value }) => [
    one ? 'A placement is still excluded' : `${count} placements are still excluded`,
    `${value} was also excluded outside Clickweir. To show the ads of ${site} there, remove that exclusion in Google Ads.`,
  ],
  workerDown: ({ site }) => [
    'Blocks are not being sent',
    `New offenders can still see the ads of ${site}. Ask whoever runs this server to start its worker.`,
  ],
  googleFailing: ({ site }) => [
    'Google Ads is not taking blocks',
    `New offenders can still see the ads of ${site}. We keep trying.`,
  ],
  proxyMisconfigured: ({ site }) => [
    "A proxy hides visitors' addresses",
    `Offenders on ${site} cannot be told apart or blocked. Ask whoever runs this server to check TRUST_PROXY.`,
  ],
  metaUnprotected: ({ site }) => [
    'Meta protection is not in effect',
    `It is switched on for ${site}, but offenders can still see your Meta ads.`,
    'Tap to see why and retry.',
  ],
  serverKeyExposed: ({ site }) => [
    'Renew the server key',
    `Whoever made the server key of ${site} no longer manages the domain, but can still get addresses blocked with it. Renew the key, and put the new one on your server.`,
  ],
  webhookGone: ({ value }) => [
    'A webhook was switched off',
    `${value} answered that the webhook's address no longer exists. Nothing is sent there until you switch it on again.`,
  ],
  webhookFailing: ({ value }) => [
    'A webhook was switched off',
    `${value} has taken no message for three days. Nothing is sent there until you switch it on again.`,
  ],
};

const causes: NotificationTexts['causes'] = {
  account_unreachable: 'The login has lost its access to the ad account. Ask its admin to restore it.',
  account_inactive: 'The ad account is cancelled, suspended or closed. Reactivate it, or choose another.',
  account_read_only: 'The login can only read the ad account. Ask its admin for Standard access.',
  not_ads_user: 'The login has no ad account. Connect with the one that you use for your ads.',
  two_step_required: 'The ad account requires 2-Step Verification. Turn it on for your Google login.',
  eu_declaration_missing: "A campaign lacks its EU political ads declaration. Answer it in the campaign's settings.",
  server_not_approved: 'This Clickweir server is not approved. Ask whoever runs it to check its set-up.',
  advanced_protection_required: 'The ad account requires Advanced Protection. Turn it on for your Google login.',
  login_deleted: 'The login was deleted. Connect with another.',
  signup_incomplete: "The ad account's sign-up is unfinished. Finish it in Google Ads.",
  access_refused: "Access was refused. Check the login's access to the ad account.",
  consent_ended: 'The person who connected it no longer manages the domain, so their login is no longer used.',
  key_changed: "This server's secret key was changed, so the saved access cannot be read.",
  consent_in_testing:
    'Google ends access after seven days while the consent screen is in “Testing”. Ask whoever runs this server to publish it.',
};

export const en: NotificationTexts = {
  wordings,
  causes,
  sourceKinds: {
    placement: 'the placement',
    keyword: 'the keyword',
    campaignId: 'the campaign',
    isp: 'the ISP',
    country: 'the country',
  },
  testPush: ['Test push', 'Pushes reach this phone.'],
};
