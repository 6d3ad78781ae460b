import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';

export default function Start(): ReactNode {
  const isSignedIn = useAppSelector(({ session }) => session.user !== null);
  return <Redirect href={isSignedIn ? '/dashboard' : '/sign-in'} />;
}
