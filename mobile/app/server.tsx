import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ServerForm } from '@/components/server/ServerForm';

/** Where the server is chosen. A link can fill the address in, but nothing is sent there until the user says so. */
export default function ServerScreen(): ReactNode {
  const linked = String(useLocalSearchParams().address ?? '');
  return <ServerForm key={linked} linked={linked} />;
}
