import type { Module } from '../../core/module';
import { expireHistory } from './upkeep';

export const scoringModule: Module = { jobs: [expireHistory] };
