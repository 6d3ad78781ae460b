import { clamp } from 'lodash-es';
import { reason, type Signal } from '../evidence';
import { usualShare } from '../history/baseline';

/** Someone who tapped an ad by mistake is gone by then. */
const MISTAP_SECONDS = 3;

/** What this visit did. A visit whose end is unknown gets nothing either way. */
export const conduct: Signal = ({ own: { outcome, seconds }, baseline }) => {
  switch (outcome) {
    case 'idle':
      // On a page that shows a phone number or a video, many people need touch nothing.
      return reason('no_input', clamp(-10 * Math.log(usualShare(baseline, 'idle')), 15, 45), { seconds });
    case 'blank':
      return reason('no_input', seconds < MISTAP_SECONDS ? 22 : 25, { seconds });
    case 'brief':
      return reason('quick_exit', 20, { seconds });
    case 'read':
      return reason('read', -15, { seconds });
    case 'converted':
      return reason('converted', -50);
    case 'unknown':
      return null;
  }
};

const ENOUGH_MOVES = 15;
const SCRIPTED_SHARE = 0.85;

/** Below 50, because keyboard-driven pointers and other assistive tools move evenly too. */
export const mechanicalPointer: Signal = ({ pointer }) =>
  pointer && pointer.moves >= ENOUGH_MOVES && pointer.even / pointer.moves >= SCRIPTED_SHARE
    ? reason('mechanical_pointer', 45)
    : null;
