/** One text that is kept where the phone's own backup includes it. */
export interface Backup {
  read(): string | null;
  /** Null removes it. */
  write(text: string | null): Promise<void>;
}
