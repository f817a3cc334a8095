import {createPickedPhoto, launchStore} from './launch-store';

/** Stores one analyzed photo, and copies of its summary up to recordCount. */
export const createServicesWithHistory = async (
  recordCount,
  source = 'library',
) => {
  const {services, analyzePhoto} = await launchStore();
  const id = await analyzePhoto(createPickedPhoto(), source);
  const {entries} = services.keyValueStore;
  for (let index = 1; index < recordCount; index++) {
    const copyId = `copy-${index}`;
    entries.set(
      `summary:${copyId}`,
      entries.get(`summary:${id}`).replaceAll(id, copyId),
    );
  }
  return services;
};
