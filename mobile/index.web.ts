// Fast Refresh needs this before any other import.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { flushSync } from 'react-dom';
import { Routes } from '@/components/frame/Routes';

// The router's own entry renders later, in a transition. Rendering along with the script is quicker, and puts the first
// screen's code into what Chromium caches of it.
flushSync(() => registerRootComponent(Routes));
