/** The system's Back button or gesture. */
export interface BackButton {
  /** Sends Back to this handler alone, until the returned function is called or a newer one takes over. */
  capture(handler: () => void): () => void;
}
