import type { Trouble } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';

/** An alert that the user has been told of. It stays for a while after its condition has ceased to hold. */
export const alertEpisodes = defineModel('alert_episodes', {
  kind: column.text.of<Trouble>().key(),
  domainId: column.uuid.key(),
  holds: column.boolean,
  lastHeldAt: column.timer,
});
