import type { Module } from '../../core/module';
import { eraseRemainingSessions } from './erase-visitor';
import { expireTraffic } from './retention';

export const erasureModule: Module = { jobs: [eraseRemainingSessions, expireTraffic] };
