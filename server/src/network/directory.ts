export type NetworkDirectory = object;

export function createNetworkDirectory(): NetworkDirectory {
  return {};
}
