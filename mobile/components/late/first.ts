import * as authLayout from '@/app/(auth)/_layout';
import * as signIn from '@/app/(auth)/sign-in';
import * as tabsLayout from '@/app/(signed-in)/(tabs)/_layout';
import * as dashboard from '@/app/(signed-in)/(tabs)/dashboard';
import * as signedInLayout from '@/app/(signed-in)/_layout';
import * as rootLayout from '@/app/_layout';
import * as start from '@/app/index';

/** The route files in the web build's first script: the layouts, and the screens that a visit begins on. */
export const firstFiles: Record<string, object> = {
  './_layout.tsx': rootLayout,
  './index.tsx': start,
  './(auth)/_layout.tsx': authLayout,
  './(auth)/sign-in.tsx': signIn,
  './(signed-in)/_layout.tsx': signedInLayout,
  './(signed-in)/(tabs)/_layout.tsx': tabsLayout,
  './(signed-in)/(tabs)/dashboard.tsx': dashboard,
};
