import type { Installation } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { dismissHostnames, readRefusedHosts } from '../../protection/collect/refused-origins/model';
import { clicks } from '../../protection/traffic/clicks';
import { conversions } from '../../protection/traffic/conversions';
import { readLastVisit } from './last-visit';

/** Display and Shopping clicks have no keyword. Looking further back for one could read all of a domain's clicks. */
const LATEST_CLICKS = 200;

async function readAdClick({ db }: Dependencies, domainId: string): Promise<Installation['adClick']> {
  const latest = await clicks(db).findAll({
    attributes: ['startedAt', 'platform', 'keyword'],
    where: { domainId },
    order: [['startedAt', 'DESC']],
    limit: LATEST_CLICKS,
    raw: true,
  });
  const click = latest.find(({ keyword }) => keyword) ?? latest[0];
  return click ? { at: click.startedAt.toISOString(), platform: click.platform, keyword: click.keyword || null } : null;
}

export const installationHandlers = [
  handle('getInstallation', async (deps, { domain }) => {
    const [visitAt, adClick, conversion, refused] = await Promise.all([
      // After a change of hostname, the last visit is the former site's.
      domain.verified ? readLastVisit(deps, domain.id) : null,
      readAdClick(deps, domain.id),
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
