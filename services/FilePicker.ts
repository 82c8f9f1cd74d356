export interface PickedFile {
  /** null when the file's provider reports no name. */
  name: string | null;
}

export interface FilePicker {
  /**
   * Opens the system picker and copies the chosen file to destinationPath in the documents
   * directory. Resolves with null when the user cancels.
   */
  pickAudioFile(destinationPath: string): Promise<PickedFile | null>;
}
