import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';

/** When a domain's tracker was last heard from. Its visitors do not tell, because a log adds visitors too. */
export const trackerReports = defineModel('tracker_reports', {
  domainId: column.uuid.key(),
  lastAt: column.timestamp,
});

/** SQL for who saw a session. */
export const SOURCES = `case when evidence ->> 'logged' is null then array['tracker']
                             when evidence -> 'logOnly' is null then array['tracker', 'log']
                             else array['log'] end`;
