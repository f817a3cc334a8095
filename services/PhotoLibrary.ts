export interface PickedPhoto {
  /** A temporary file with the original bytes. The receiver removes it. */
  uri: string;
  /** True if this picker blanks the GPS tags of a photo that has them. */
  mayHideLocation: boolean;
}

export interface PhotoLibrary {
  /** Opens the system photo picker. Resolves to null if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Opens the system document picker, which can keep a photo's location. */
  pickOriginalFile(): Promise<PickedPhoto | null>;
  /** Requests access if needed. A refusal rejects with the code `photosDenied`. */
  savePhoto(uri: string): Promise<void>;
}
