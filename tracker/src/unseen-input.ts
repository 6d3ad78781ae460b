import { after, on } from './guard';

/** A page may itself jump to one anchor. */
const FEWEST_MOVES = 2;
/** A smooth scroll is one move, however long it takes. */
const SCROLL_PAUSE = 200;
/** Pages put the focus into these by themselves. */
const SELF_FOCUSED = 'input,textarea,[autofocus],dialog,[role$=dialog],[id*=cookie i]';

let moves = 0;
let enteredFrame = false;

export function resetUnseenInput(): void {
  moves = 0;
  enteredFrame = false;
}

const isFrame = (element: Element | null): boolean => element?.tagName === 'IFRAME';
const selfFocusedKind = (target: EventTarget | null): string | undefined =>
  (target as Element | null)?.closest(SELF_FOCUSED)?.tagName;

/** A frame can take the focus by itself, but only a person's input there activates the page around it. */
function usedFrame(): boolean {
  const { userActivation } = navigator as Partial<Navigator>;
  return (enteredFrame || isFrame(document.activeElement)) && userActivation?.hasBeenActive !== false;
}

/** Embedded frames keep their events to themselves, and a screen reader moves only the focus and the scroll. */
export const hadUnseenInput = (): boolean => moves >= FEWEST_MOVES || usedFrame();

export function watchUnseenInput(): void {
  let lastScroll = -SCROLL_PAUSE;
  on('scroll', ({ isTrusted, target, timeStamp }) => {
    const { scrollTop, clientHeight } = target as Element;
    const mayBeCarousel = scrollTop === 0 || clientHeight < innerHeight / 2;
    if (!isTrusted || mayBeCarousel) return;
    if (timeStamp - lastScroll >= SCROLL_PAUSE) moves += 1;
    lastScroll = timeStamp;
  });
  on<FocusEvent>('focusin', ({ isTrusted, target, relatedTarget }) => {
    const kind = selfFocusedKind(target);
    // Going on from field to field, or within a banner, is a reader's doing.
    const mayBeByPage = isFrame(target as Element) || (kind && kind !== selfFocusedKind(relatedTarget));
    if (isTrusted && !mayBeByPage) moves += 1;
  });
  // When the window has lost the focus and its document still holds it, it is in a frame, even one in a shadow root.
  on('blur', ({ target }) => target === window && after(0, () => (enteredFrame ||= document.hasFocus())));
}
