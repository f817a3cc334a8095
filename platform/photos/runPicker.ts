import difference from 'lodash/difference';
import type {PickedPhoto} from '../../services/PhotoLibrary';
import {runWrite} from '../files/diskSpace';
import {listPickerPaths, removeTemporaryPaths} from '../files/temporaryFiles';

type OpenPicker = (
  listCreatedPaths: () => Promise<string[]>,
) => Promise<PickedPhoto | null>;

// Compares the unique entry name, because iOS spells its container both with
// and without the /private prefix.
const holdsPhoto = (path: string, photo: PickedPhoto | null) =>
  photo !== null && photo.uri.includes(path.slice(path.lastIndexOf('/')));

/** Runs openPicker, then removes all that it put in the cache except the photo. */
export const runPicker = (openPicker: OpenPicker) =>
  runWrite(async () => {
    const existingPaths = await listPickerPaths();
    const listCreatedPaths = async () =>
      difference(await listPickerPaths(), existingPaths);
    let photo: PickedPhoto | null = null;
    try {
      photo = await openPicker(listCreatedPaths);
      return photo;
    } finally {
      const createdPaths = await listCreatedPaths();
      await removeTemporaryPaths(
        createdPaths.filter(path => !holdsPhoto(path, photo)),
      );
    }
  }, 'pickerFailed');
