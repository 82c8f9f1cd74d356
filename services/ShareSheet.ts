export interface ShareSheet {
  /**
   * Offers the files at paths in cacheFiles in one system share sheet. Also resolves when the
   * user dismisses the sheet. The receiving app may read the files after that.
   */
  shareFiles(paths: string[]): Promise<void>;
}
