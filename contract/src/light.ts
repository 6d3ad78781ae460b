// What the app needs for its first screen. Unlike the index, this loads without building every schema.
export { fillPath } from './route';
export { countDays, RANGES } from './rules/days';
