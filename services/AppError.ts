/** Selects the sentence that a screen shows for a failure. */
export type ErrorCode =
  | 'unsupportedFormat'
  | 'emptyFile'
  | 'unreadableFile'
  | 'truncatedFile'
  | 'damagedFile'
  | 'tooManyPixels'
  | 'fileTooLarge'
  | 'lowStorage'
  | 'outOfMemory'
  | 'storageFailed'
  | 'photosDenied'
  | 'pickerFailed'
  | 'saveToPhotosFailed'
  | 'shareFailed'
  | 'unknown';

/** A failure with a known cause. Users never see its message. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export const getErrorCode = (
  error: unknown,
  fallbackCode: ErrorCode = 'unknown',
): ErrorCode => (error instanceof AppError ? error.code : fallbackCode);
