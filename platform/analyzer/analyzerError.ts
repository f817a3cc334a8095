import {AppError, type ErrorCode} from '../../services/AppError';
import {getNativeErrorCode} from '../nativeError';

const ANALYZER_ERROR_CODES: ErrorCode[] = [
  'unreadableFile',
  'damagedFile',
  'truncatedFile',
  'outOfMemory',
  'lowStorage',
  'storageFailed',
];

/** Rethrows a rejection of NativeImageAnalyzer as an AppError. */
export const throwAnalyzerError = (error: unknown): never => {
  const nativeCode = getNativeErrorCode(error);
  const code = ANALYZER_ERROR_CODES.find(candidate => candidate === nativeCode);
  throw new AppError(code ?? 'unknown', String(error));
};
