/** start is inclusive and end is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files in the app's sandbox, addressed by URIs that Skia and Image can load. */
export interface FileStore {
  /** Persistent and excluded from backups. Has no trailing slash. */
  documentDirectoryUri: string;
  /** The only directory that the share sheet can read. Has no trailing slash. */
  cacheDirectoryUri: string;
  getFreeByteCount(): Promise<number>;
  /** Rejects if the file is missing. */
  getFileSize(uri: string): Promise<number>;
  /** Returns fewer bytes if range extends past the end of the file. */
  readBytes(uri: string, range: ByteRange): Promise<Uint8Array>;
  /** Creates or replaces the file. Its directory must exist. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Appends a range of sourceUri to uri without loading it into JavaScript. */
  appendFileRange(
    uri: string,
    sourceUri: string,
    range: ByteRange,
  ): Promise<void>;
  /** Replaces an existing destination. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Creates missing parents, and succeeds if the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Returns entry names, or none if the directory is missing. */
  listDirectory(uri: string): Promise<string[]>;
  /** Removes a file or a directory tree, and succeeds if it is missing. */
  removePath(uri: string): Promise<void>;
  /** Removes what the pickers and the camera left behind. Call it at launch only. */
  removeTemporaryFiles(): Promise<void>;
}
