const letters = ['proxy', 'vpn', 'tor', 'relay', 'anonymous', 'hosting', 'satellite'].map(
  (flag) => `coalesce(left(flags ->> '${flag}', 1), '?')`,
);

export const smallerVisitorsSchema = `
drop index visitors_by_isp;
drop index visitors_by_city;
alter table visitors set (fillfactor = 90);
alter table visitors alter flags type text using ${letters.join(' || ')};

-- An index stores equal keys once, so a place's visitors of one day take a few bytes each.
create index visitors_by_isp on visitors (domain_id, isp, (timezone('UTC', last_seen)::date), risk_score)
 where isp is not null;
create index visitors_by_city on visitors (domain_id, city, (timezone('UTC', last_seen)::date), risk_score)
 where city is not null;
analyze visitors;
`;
