import type { ActivityAction, ActivityEntry } from '@clickweir/contract';
import { ACTIVITY_ACTIONS, LEAD_LABELS, PLATFORMS, ROLES } from '@/generated/constants';
import type { TextKey, Translate } from '@/i18n';
import type { Format } from '@/i18n/format';
import { readableHostname } from '@/i18n/hostname';

const OF_MANY: Partial<Record<ActivityAction, TextKey>> = {
  'block.added': 'activity.didMany.blocked',
  'block.removed': 'activity.didMany.unblocked',
  'block.madePermanent': 'activity.didMany.madePermanent',
  'block.imported': 'activity.didMany.imported',
  'block.importUndone': 'activity.didMany.importUndone',
  'exclusion.removed': 'activity.didMany.exclusionsRemoved',
  'placement.excluded': 'activity.didMany.placementsExcluded',
  'placement.restored': 'activity.didMany.placementsRestored',
  'placement.retried': 'activity.didMany.placementsRetried',
  'hostname.dismissed': 'activity.didMany.hostnamesDismissed',
  'log.imported': 'activity.didMany.logImported',
};

const OF_UNNAMED: Partial<Record<ActivityAction, TextKey>> = {
  'lead.labelled': 'activity.didUnnamed.lead',
  'conversion.labelled': 'activity.didUnnamed.conversion',
};

const SETTINGS: Partial<Record<string, TextKey>> = {
  autoBlock: 'settings.protection.autoBlock',
  fraudThreshold: 'settings.protection.threshold',
  blockDays: 'settings.protection.blockLength',
  clickLimit: 'rules.clickLimit.label',
  countries: 'rules.countries.label',
  vpnIsFake: 'rules.vpn.label',
  holdout: 'savings.holdout',
  autoExcludePlacements: 'placements.auto.label',
  proxies: 'logs.proxies.title',
  retraction: 'conversions.retract.label',
  conversionAction: 'conversions.retract.action',
  hostname: 'activity.setting.hostname',
  displayName: 'activity.setting.displayName',
  timeZone: 'activity.setting.timeZone',
  otherHostnames: 'activity.setting.otherHostnames',
  needsConsent: 'activity.setting.needsConsent',
  shareVerdict: 'activity.setting.shareVerdict',
  googleCampaigns: 'activity.setting.googleCampaigns',
  metaCampaigns: 'activity.setting.metaCampaigns',
  metaPages: 'activity.setting.metaPages',
  metaPixel: 'activity.setting.metaPixel',
  metaProtection: 'activity.setting.metaProtection',
};

const FILES: Partial<Record<string, TextKey>> = {
  'clicks.csv': 'activity.file.clicks',
  'keywords.csv': 'activity.file.keywords',
  'visitors.csv': 'activity.file.visitors',
  'blocks.csv': 'activity.file.blocks',
  'overview.csv': 'activity.file.overview',
  'leads.csv': 'activity.file.leads',
  'conversions.csv': 'activity.file.conversions',
  'conversion-adjustments.csv': 'activity.file.adjustments',
  'client-report.html': 'activity.file.clientReport',
  'refund-pack/summary.html': 'activity.file.refundSummary',
  'refund-pack/clicks.csv': 'activity.file.refundClicks',
  'visitors/evidence.html': 'activity.file.visitorEvidence',
  'visitors/clicks.csv': 'activity.file.visitorClicks',
};

const isSetting = (action: string): boolean => action === 'setting.changed' || action === 'rule.changed';

function nameOfTarget({ action, target }: ActivityEntry, t: Translate): string {
  if (target === null) return t('activity.erased');
  if (action === 'domain.created') return readableHostname(target);
  const platform = action.startsWith('connection.') && PLATFORMS.find((each) => each === target);
  if (platform) return t(`ads.${platform}`);
  const key = isSetting(action) ? SETTINGS[target] : action === 'file.exported' && FILES[target];
  return key ? t(key) : target;
}

/** What was done. A newer server may record something that this app has no words for. */
export function wordAction(entry: ActivityEntry, t: Translate): string {
  const action = ACTIVITY_ACTIONS.find((known) => known === entry.action);
  if (!action) return t('activity.unknown');
  const count = entry.count ?? 1;
  const key = count > 1 ? OF_MANY[action] : entry.target === null ? OF_UNNAMED[action] : undefined;
  return t(key ?? `activity.did.${action}`, { count, target: nameOfTarget(entry, t) });
}

export function wordActor({ actor, actorKind }: ActivityEntry, t: Translate): string {
  if (actor === null) return t('activity.actor.deleted');
  return actorKind === 'person' ? actor : t(`activity.actor.${actorKind}`, { name: actor });
}

const isClickLimit = (value: object): value is { clicks: number; hours: number } =>
  'clicks' in value && 'hours' in value;

/** The old and the new value, where the entry has them. A list is cut after `mostListed` items. */
export function wordValues(
  entry: ActivityEntry,
  t: Translate,
  format: Format,
  mostListed = Infinity,
): Record<'before' | 'after', string> | null {
  const setting = isSetting(entry.action) ? entry.target : null;

  function word(value: unknown): string {
    if (value === null && setting === 'countries') return t('activity.all');
    if (value === null && setting?.endsWith('Campaigns')) return t('activity.allCampaigns');
    if (typeof value === 'boolean') return t(value ? 'activity.on' : 'activity.off');
    if (typeof value === 'number')
      return setting === 'blockDays' ? t('units.days', { count: value }) : format.number(value);
    if (typeof value === 'string') return wordText(value);
    if (Array.isArray(value)) return wordList(value);
    if (typeof value !== 'object' || value === null) return t('activity.none');
    if (!isClickLimit(value)) return JSON.stringify(value);
    return t('activity.clickLimit', { clicks: value.clicks, period: format.duration(value.hours * 3600) });
  }

  function wordText(text: string): string {
    if (setting) return setting === 'countries' ? format.country(text) : text;
    const [label, role] = [LEAD_LABELS.find((each) => each === text), ROLES.find((each) => each === text)];
    return label ? t(`leads.labels.${label}`) : role ? t(`roles.${role}`) : text;
  }

  function wordList(items: unknown[]): string {
    const names = items.slice(0, mostListed).map(word).join(', ') || t('activity.none');
    return items.length > mostListed ? t('activity.andMore', { names, count: items.length - mostListed }) : names;
  }

  return entry.before === null && entry.after === null
    ? null
    : { before: word(entry.before), after: word(entry.after) };
}

/** The line under an entry's sentence: its old and new value, or the first of its many targets. */
export function wordDetail(entry: ActivityEntry, t: Translate, format: Format): string {
  const values = wordValues(entry, t, format, 3);
  // A role that was given or ended has no other side.
  if (values && !isSetting(entry.action) && !(entry.before && entry.after))
    return entry.after ? values.after : values.before;
  if (values) return t('activity.fromTo', values);
  const { target, count } = entry;
  if (!target || !count || count === 1) return '';
  const unnamed = count - target.split(', ').length;
  return unnamed > 0 ? t('activity.andMore', { names: target, count: unnamed }) : target;
}
