import { finding, type BrowserSignal } from '../finding';

/** More than the border by which a maximised window overhangs its screen. */
const TOOLBAR_HEIGHT = 40;

/**
 * The page fills the screen exactly, as in full screen, yet the window still has toolbars around it. A window that is
 * merely larger than its screen proves nothing: it may span two monitors.
 */
export const emulatedScreen: BrowserSignal = ({ report: { v8, screen = [], viewport = [], window = [] } }) => {
  const [width, height] = screen;
  if (!v8 || !height || viewport[0] !== width || viewport[1] !== height) return null;
  return (window[1] ?? 0) > height + TOOLBAR_HEIGHT ? finding('emulated_screen', 'strong') : null;
};
