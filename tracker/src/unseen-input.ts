import { after, on } from './guard';

/** A page may itself focus one field, or jump to one anchor. */
const FEWEST_MOVES = 2;
const SCROLL_BURST = 500;

let moves = 0;
let enteredFrame = false;

export function resetUnseenInput(): void {
  moves = 0;
  enteredFrame = false;
}

const isFrame = (element: Element | null): boolean => element?.tagName === 'IFRAME';

/** A frame can take the focus by itself, but only a person's input there activates the page around it. */
function usedFrame(): boolean {
  const { userActivation } = navigator as Partial<Navigator>;
  return (enteredFrame || isFrame(document.activeElement)) && userActivation?.hasBeenActive !== false;
}

/** Embedded frames keep their events to themselves, and a screen reader moves only the focus and the scroll. */
export const hadUnseenInput = (): boolean => moves >= FEWEST_MOVES || usedFrame();

export function watchUnseenInput(): void {
  let lastScroll = -SCROLL_BURST;
  on('scroll', ({ isTrusted, target, timeStamp }) => {
    // A carousel scrolls by itself, and only sideways.
    if (!isTrusted || timeStamp - lastScroll < SCROLL_BURST || (target as Element).scrollTop === 0) return;
    lastScroll = timeStamp;
    moves += 1;
  });
  on('focusin', ({ isTrusted, target }) => {
    if (isTrusted && !isFrame(target as Element)) moves += 1;
  });
  // When the window has lost the focus and its document still holds it, it is in a frame, even one in a shadow root.
  on('blur', ({ target }) => target === window && after(0, () => (enteredFrame ||= document.hasFocus())));
}
