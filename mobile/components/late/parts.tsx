// The heavy parts of the Dashboard. A browser gets them with its second script, and a phone has them from the start.
export { TrendChart } from '@/components/charts/TrendChart';
export { InstallInstructions } from '@/components/setup/InstallInstructions';
