import { finding, type BrowserSignal } from '../finding';
import { nameDifferentSystems } from '../systems';

/** The page and its worker describe different browsers. Versions are not compared, since privacy tools blur them. */
export const workerMismatch: BrowserSignal = ({ report: { worker, userAgent, platform, brands } }) => {
  if (!worker) return null;
  const hasOtherPlatform = platform && worker.platform && platform !== worker.platform;
  // A user agent that is set through the debugging protocol leaves workers without brands.
  const hasLostBrands = brands && worker.brands === '';
  const differs = hasOtherPlatform || hasLostBrands || nameDifferentSystems(userAgent, worker.userAgent);
  return differs ? finding('worker_mismatch', 'strong') : null;
};
