export interface Question {
  /** Names the answer's schema. */
  name: string;
  /** Our own words only. */
  instructions: string;
  /** Whatever came from a user or an earlier answer. It travels as JSON in a message of its own. */
  brief: object;
  /** JSON Schema. */
  schema: object;
}

export interface ChatModel {
  /** Gives the answer as parsed JSON, unchecked, or rejects with a WriterError. */
  ask(question: Question, signal: AbortSignal): Promise<unknown>;
}
