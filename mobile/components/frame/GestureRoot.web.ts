// A browser needs no root for gestures, and starts sooner without loading their libraries.
export { Fragment as GestureRoot } from 'react';
