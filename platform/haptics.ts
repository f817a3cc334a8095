import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../services/Services';

export const haptics: Haptics = {
  playTap: () => trigger('impactLight'),
};
