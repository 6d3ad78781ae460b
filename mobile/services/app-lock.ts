import { authenticateAsync, getEnrolledLevelAsync, hasHardwareAsync, SecurityLevel } from 'expo-local-authentication';

const hasPasscode = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Whether this device can tell its owner from anyone else. A browser cannot. */
export async function canLock(): Promise<boolean> {
  return (await hasHardwareAsync()) && hasPasscode();
}

/** Asks for a face or a fingerprint, and falls back to the phone's passcode. */
export async function confirmOwner(promptMessage: string): Promise<boolean> {
  // Only the owner can have removed the passcode, and without one the prompt always fails.
  if (!(await hasPasscode())) return true;
  const result = await authenticateAsync({ promptMessage }).catch(() => null);
  return result?.success ?? false;
}
