import { router } from 'expo-router';
import { SERVER_PAGE } from '@/generated/constants';
import type { ServerChoice } from './server-choice-type';
import { readStored, writeStored } from './storage';

const KEY = 'server';

let chosen: string | null | undefined;
let nextPath: string | undefined;
let onChange: (() => void) | undefined;

function takeUp(origin: string | null = null): void {
  chosen = origin;
  onChange?.();
}

export const serverChoice: ServerChoice = {
  current: () => chosen,
  subscribe(listener) {
    onChange = listener;
    void readStored<string | null>(KEY).then(takeUp);
    return () => {
      chosen = onChange = undefined;
    };
  },
  async choose(origin, path) {
    if (!(await writeStored(KEY, origin))) return false;
    nextPath = path;
    takeUp(origin);
    return true;
  },
  takePath() {
    const path = nextPath;
    nextPath = undefined;
    return path;
  },
  openScreen: () => router.push(SERVER_PAGE),
  closeScreen: (parent) => router.dismissTo(parent),
};
