import type { CampaignChoice } from '../api/connections';

/** Some of many things, such as campaigns or countries. Null stands for all of them. */
export type Choice = string[] | null;

interface ChoiceEdit {
  wanted: Choice;
  /** What the editor saw. Without it, `wanted` replaces whatever is saved. */
  previous?: Choice;
}

/** Lays an edit over the saved choice, keeping what someone else has added or removed since the editor saw it. */
export function mergeChoice(saved: Choice, { wanted, previous }: ChoiceEdit): Choice {
  if (!wanted || !saved || previous === undefined) return wanted;
  const [seen, current] = [new Set(previous), new Set(saved)];
  const kept = wanted.filter((item) => current.has(item) || !seen.has(item));
  const merged = new Set([...kept, ...saved.filter((item) => !seen.has(item))]);
  // Nobody asked for none, or for all, so the later edit wins.
  return merged.size > 0 ? [...merged] : wanted;
}

export function chosenCampaignIds({ allCampaigns, campaigns }: CampaignChoice): Choice {
  return allCampaigns ? null : campaigns.filter(({ chosen }) => chosen).map(({ externalId }) => externalId);
}
