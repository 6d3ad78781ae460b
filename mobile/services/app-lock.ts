import { authenticateAsync, getEnrolledLevelAsync, hasHardwareAsync, SecurityLevel } from 'expo-local-authentication';

/** Whether this device can tell its owner from anyone else. A browser cannot. */
export async function canLock(): Promise<boolean> {
  return (await hasHardwareAsync()) && (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Asks for a face or a fingerprint, and falls back to the phone's passcode. */
export async function confirmOwner(promptMessage: string): Promise<boolean> {
  const result = await authenticateAsync({ promptMessage }).catch(() => null);
  return result?.success ?? false;
}
