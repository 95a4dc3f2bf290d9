export interface ClipboardWriter {
  /** Resolves to false, or rejects, when `text` was not written. */
  writeText(text: string): Promise<boolean>;
}
