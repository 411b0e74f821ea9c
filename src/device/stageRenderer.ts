export interface StageRenderer {
  supportsAr(): Promise<boolean>;
}
