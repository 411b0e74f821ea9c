export interface Network {
  /** Tells whether the phone has any connection: soon after the call, then at each change. */
  watch(listener: (connected: boolean) => void): () => void;
}
