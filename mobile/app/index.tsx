import { Redirect, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { serverChoice } from '@/services/server-choice';
import { useAppSelector } from '@/store/hooks';

export default function Start(): ReactNode {
  const isSignedIn = useAppSelector(({ session }) => session.user !== null);
  const [path] = useState(serverChoice.takePath);
  return <Redirect href={(path as Href | undefined) ?? (isSignedIn ? '/dashboard' : '/sign-in')} />;
}
