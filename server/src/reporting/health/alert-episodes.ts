import type { Trouble } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';

/** One episode of an alert's condition. It stays for a while after the condition has ceased to hold. */
export const alertEpisodes = defineModel('alert_episodes', {
  kind: column.text.of<Trouble>().key(),
  domainId: column.uuid.key(),
  holds: column.boolean,
  /** False while it is too young to be announced. Until then, `lastHeldAt` is when it began. */
  told: column.boolean,
  lastHeldAt: column.timer,
});
