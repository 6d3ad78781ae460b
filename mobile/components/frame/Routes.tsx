import { ExpoRoot, type RequireContext } from 'expo-router';
import memoize from 'lodash/memoize';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { firstFiles } from '@/components/late/first';
import { lateComponent } from '@/components/late/late-component';
import { restScript, type Rest } from '@/components/late/scripts';
import { Screen } from '@/components/layout/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import fileNames from '@/generated/route-files.json';
import { afterPaint } from '@/services/after-paint';

interface RouteFile {
  default: ComponentType;
}

function LateScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen title="Clickweir" back="/">
      {children}
    </Screen>
  );
}

const lateFile = memoize((file: string): RouteFile => ({
  default: lateComponent((rest) => rest.routeFiles<RouteFile>(file).default, <SkeletonRows />, LateScreen),
}));

const splitFiles: RequireContext = Object.assign((file: string) => firstFiles[file] ?? lateFile(file), {
  id: 'app',
  keys: () => fileNames,
  resolve: (file: string) => file,
});

// In development all is in one script, so that a new screen or text shows without generating anything.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- A release would keep an import.
const routeFiles = __DEV__ ? (require('@/components/late/rest') as Rest).routeFiles : splitFiles;

/** The router over the files of `app/`, for the web build's entry. */
export function Routes(): ReactNode {
  useEffect(() => void afterPaint().then(restScript.fetch), []);
  return <ExpoRoot context={routeFiles} />;
}
