import { isRunningInExpoGo } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** Light glyphs in the system's bars, which the app draws behind. */
export function SystemBars(): ReactNode {
  useEffect(() => {
    // Importing this library throws where its native module is absent.
    if (Platform.OS === 'android' && !isRunningInExpoGo()) {
      void import('react-native-edge-to-edge').then((edge) => edge.SystemBars.setStyle({ navigationBar: 'light' }));
    }
  }, []);
  return <StatusBar style="light" />;
}
