import { defineEvent } from '../../core/events';

/** Clicks from Google's placements have been counted. `placements` is how many the domain has in all. */
export const placementsCounted = defineEvent<{ domainId: string; placements: number }>();
