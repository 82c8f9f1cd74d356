export interface PickedFile {
  /** null when the file's provider reports no name. */
  name: string | null;
}

export interface FilePicker {
  /**
   * Opens the system picker and copies the chosen file to destinationPath in the documents
   * directory. Resolves with null when the user cancels. The copy can be slow, as for a file in
   * cloud storage, so onCopyStart is called as soon as the user has chosen.
   */
  pickAudioFile(
    destinationPath: string,
    onCopyStart?: () => void,
  ): Promise<PickedFile | null>;
}
