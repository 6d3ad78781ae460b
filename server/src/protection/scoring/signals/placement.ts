import { reason, type Signal } from '../evidence';

/** With a bounce this reaches the default threshold. Whoever reads the page stays below any threshold. */
const POINTS = 60;

export const suspectPlacement: Signal = ({ suspect }) =>
  suspect
    ? reason('suspect_placement', POINTS, {
        placement: suspect.value,
        clicks: suspect.clicks,
        percent: suspect.readersElsewhere,
      })
    : null;
