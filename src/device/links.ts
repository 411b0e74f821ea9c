export interface Links {
  /** Hears each link or file that the app is opened with, once, starting with the one that launched it. */
  watch(listener: (url: string) => void): () => void;
}
