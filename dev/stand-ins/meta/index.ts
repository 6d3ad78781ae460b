export interface MetaStandIn {
  /** The settings that point the real client here. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

export async function startMetaStandIn(_port = 0): Promise<MetaStandIn> {
  return { settings: {}, stop: async () => undefined };
}
