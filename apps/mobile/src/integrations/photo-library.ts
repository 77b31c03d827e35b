export interface ReencodeOptions {
  format: 'jpeg' | 'png';
  /** The limit of the longer edge, in pixels. A smaller photo is not enlarged. */
  maxEdge: number;
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

/** The phone's photos. A file is identified by its URI, which a draft can store. */
export interface PhotoLibrary {
  /** Opens the system picker. Resolves to no URIs when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Rejects when the file no longer exists. */
  openFile(uri: string): Promise<Blob>;
  /** Writes the upright pixels to a new file, which has no metadata, and resolves to its URI. */
  reencodePhoto(uri: string, options: ReencodeOptions): Promise<string>;
}
