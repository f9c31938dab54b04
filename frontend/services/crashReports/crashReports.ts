export interface CrashReports {
  /** Never throws, and sends nothing that the student wrote. */
  report(error: unknown): void;
}
