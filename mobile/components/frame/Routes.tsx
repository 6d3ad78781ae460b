import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routeFiles = require.context('../../app');

/** The router over the files of `app/`, for the web build's entry. */
export function Routes(): ReactNode {
  return <ExpoRoot context={routeFiles} />;
}
