export interface GoogleStandIn {
  /** The settings that point the real client here. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

export async function startGoogleStandIn(_port = 0): Promise<GoogleStandIn> {
  return { settings: {}, stop: async () => undefined };
}
