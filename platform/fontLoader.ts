import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FontLoader, PdfFontWeight} from '../services/Services';
import {readFileBytes} from './files/fileBytes';

const FONT_FILE_NAMES: Record<PdfFontWeight, string> = {
  regular: 'Inter_400Regular.ttf',
  semibold: 'Inter_600SemiBold.ttf',
};

const getBundledFontPath = (fileName: string) =>
  Platform.OS === 'ios'
    ? `${BlobUtil.fs.dirs.MainBundleDir}/${fileName}`
    : BlobUtil.fs.asset(`fonts/${fileName}`);

export const fontLoader: FontLoader = {
  loadPdfFont: weight =>
    readFileBytes(getBundledFontPath(FONT_FILE_NAMES[weight])),
};
