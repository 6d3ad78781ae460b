export { hitsOfVisit } from './hits';
export { DEFAULT_CAMPAIGNS } from './landings';
export { simulateVisits, type Simulation } from './simulate';
export type { Label, RecordedVisit, SimulatedCampaign, SimulatedVisit } from './visit';
