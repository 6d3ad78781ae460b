import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from '@/components/frame/navigation';
import { withNavigation } from '@/components/frame/with-navigation';

export default function AuthLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} screenLayout={withNavigation} />;
}
