export type SharedFile = { uri: string; fileName: string; mimeType: string };

export type ShareSheet = {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile(file: SharedFile): Promise<void>;
};
