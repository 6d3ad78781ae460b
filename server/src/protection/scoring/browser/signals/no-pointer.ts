import { finding, type BrowserSignal } from '../finding';

/** A server has no mouse. Nor has a television, or the computer of someone who uses only a keyboard. */
export const noPointer: BrowserSignal = ({ report }) => (report.pointerless ? finding('no_pointer', 'weak') : null);
