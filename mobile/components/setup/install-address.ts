import type { Href } from 'expo-router';

export const installScreen = (domainId: string): Href => ({ pathname: '/install', params: { domainId } });
