declare module 'piexifjs' {
  /** A rational is a pair of integers. A string holds one byte a character. */
  export type TagValue = string | number | number[] | number[][];

  export type Directory = Record<number, TagValue>;

  const piexif: {
    /** Tag IDs by name. */
    ImageIFD: Record<string, number>;
    ExifIFD: Record<string, number>;
    GPSIFD: Record<string, number>;
    InteropIFD: Record<string, number>;
    /** Returns `Exif\0\0` and a TIFF structure, as one byte a character. */
    dump(
      directories: Partial<
        Record<'0th' | 'Exif' | 'GPS' | 'Interop', Directory>
      >,
    ): string;
  };
  export default piexif;
}
