import Share from 'react-native-share';
import {AppError} from '../services/AppError';
import type {ShareSheet} from '../services/Services';

export const shareSheet: ShareSheet = {
  shareFiles: async uris => {
    try {
      // The result is ignored: Android also reports a completed share as
      // dismissed. The filenames option would corrupt Android's paths.
      await Share.open({urls: uris, failOnCancel: false});
    } catch (error) {
      throw new AppError('shareFailed', String(error));
    }
  },
};
