export { GestureRow as SwipeRow } from './GestureRow';
