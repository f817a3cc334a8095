import type {FontLoader, PdfFontWeight} from '../../services/Services';

const FONT_DIRECTORY_URL = '/node_modules/@expo-google-fonts/inter';
const FONT_PATHS: Record<PdfFontWeight, string> = {
  regular: '400Regular/Inter_400Regular.ttf',
  semibold: '600SemiBold/Inter_600SemiBold.ttf',
};

export const fontLoader: FontLoader = {
  loadPdfFont: async weight => {
    const response = await fetch(`${FONT_DIRECTORY_URL}/${FONT_PATHS[weight]}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
