import {importPhoto, pressButton} from '../preview/actions.mjs';
import {enterHistoryLimit, pressRole} from './actions.mjs';

export const captureSettingsStates = async ({page, captureState, photos}) => {
  await importPhoto(page, photos.main);
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressRole(page, 'switch', 'Anonymous usage statistics');
  await captureState('settings-statistics-on');

  await pressButton(page, /^History limit/);
  await captureState('settings-history-limit');
  await enterHistoryLimit(page, 5);
  await captureState('settings-history-limit-invalid');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete all history');
  await captureState('settings-delete-all-confirmation');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Privacy policy');
  await captureState('settings-privacy-policy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open-source licenses');
  await captureState('settings-licenses');
};
