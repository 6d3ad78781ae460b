export { shareTemplate as default } from '../../../dev/support/database';
