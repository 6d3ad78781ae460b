import type { Installation } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { dismissHostnames, readRefusedHosts } from '../../protection/collect/refused-origins/model';
import type { ClickRow } from '../../protection/traffic/clicks';
import { conversions } from '../../protection/traffic/conversions';
import { SOURCES } from '../../protection/traffic/sources';
import { readLastVisit } from './last-visit';

/** Display and Shopping clicks have no keyword. Looking further back for one could read all of a domain's clicks. */
const LATEST_CLICKS = 200;

/** A click that only a server's log holds says nothing about the snippet. */
async function readAdClick({ db }: Dependencies, domainId: string): Promise<Installation['adClick']> {
  const latest = await select<Pick<ClickRow, 'startedAt' | 'platform' | 'keyword'>>(
    db,
    `select started_at as "startedAt", platform, keyword
       from (select domain_id, started_at, id, platform, keyword from clicks
              where domain_id = $domainId order by started_at desc limit ${LATEST_CLICKS}) click
      where (select 'tracker' = any(${SOURCES}) from sessions
              where domain_id = $domainId and started_at = click.started_at and id = click.id)
      order by started_at desc`,
    { domainId },
  );
  const click = latest.find(({ keyword }) => keyword) ?? latest[0];
  return click ? { at: click.startedAt.toISOString(), platform: click.platform, keyword: click.keyword || null } : null;
}

export const installationHandlers = [
  handle('getInstallation', async (deps, { domain }) => {
    const [visitAt, adClick, conversion, refused] = await Promise.all([
      // After a change of hostname, the last visit and click are the former site's.
      domain.verified ? readLastVisit(deps, domain.id) : null,
      domain.verified ? readAdClick(deps, domain.id) : null,
      conversions(deps.db).findOne({
        attributes: ['createdAt'],
        where: { domainId: domain.id },
        order: [['createdAt', 'DESC']],
      }),
      readRefusedHosts(deps, domain),
    ]);
    return {
      visit: visitAt && { at: visitAt.toISOString() },
      adClick,
      conversion: conversion && { at: conversion.createdAt.toISOString() },
      refusedHostnames: refused.map(({ hostname, hits, lastAt }) => ({
        hostname,
        hits,
        lastAt: new Date(lastAt).toISOString(),
      })),
    };
  }),

  handle('dismissHostnames', (deps, { actor, domain, body }) => dismissHostnames(deps, actor, domain, body.hostnames)),
];
