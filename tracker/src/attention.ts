import type { Hit } from '@clickweir/contract';
import { on } from './guard';
import { isVisible } from './page';

/** Scrolling and moving fire many events a second, and count once in this many milliseconds. */
const BURST = 500;
/** Shorter steps look alike for any mouse. */
const SHORTEST_STEP = 4;

let visibleBefore = 0;
let visibleSince: number | undefined;
let interactions = 0;
let moves = 0;
let even = 0;

function updateVisibleTime(): void {
  const now = performance.now();
  visibleBefore += now - (visibleSince ?? now);
  visibleSince = isVisible() ? now : undefined;
}

export function resetAttention(): void {
  updateVisibleTime();
  visibleBefore = interactions = moves = even = 0;
}

export function readAttention(): Pick<Hit, 'seconds' | 'interactions'> {
  updateVisibleTime();
  return { seconds: Math.round(visibleBefore / 100) / 10, interactions };
}

export const readPointer = (): Hit['pointer'] => (moves ? { moves, even } : undefined);

/** Only that an event happened is noted, never its key or its target. Events made by scripts are left out. */
function countInput(): void {
  let lastCounted = -BURST;
  on('pointerdown keyup click wheel touchmove pointermove', ({ isTrusted, type, timeStamp }) => {
    const isPress = type === 'pointerdown' || type === 'keyup';
    if (!isTrusted || (!isPress && timeStamp - lastCounted < BURST)) return;
    lastCounted = timeStamp;
    interactions += 1;
  });
}

function compareMouseSteps(): void {
  let last = { x: NaN, y: NaN, across: NaN, down: NaN };
  on<PointerEvent>('pointermove', ({ isTrusted, pointerType, clientX: x, clientY: y }) => {
    if (!isTrusted || pointerType !== 'mouse') return;
    const across = x - last.x;
    const down = y - last.y;
    if (Math.hypot(across, down) >= SHORTEST_STEP) {
      moves += 1;
      if (Math.hypot(across - last.across, down - last.down) <= 1) even += 1;
    }
    last = { x, y, across, down };
  });
}

export function watchAttention(): void {
  on('visibilitychange', updateVisibleTime);
  countInput();
  compareMouseSteps();
}
