import {yieldToEventLoop} from '../analysis/batching';
import {buildAllTags} from '../analysis/metadata/allTags';
import {getCaptureFields} from '../analysis/metadata/captureFields';
import {
  findDisclosures,
  hasMotionPhotoTag,
} from '../analysis/metadata/disclosures';
import {buildImageInfo} from '../analysis/metadata/imageInfo';
import {getPositionFields} from '../analysis/metadata/position';
import type {PhotoMetadata} from '../analysis/metadata/types';
import type {FileStore} from '../services/FileStore';
import {openReader} from './bufferedReader';
import {readContainer} from './readContainer';
import {readTags} from './tags/readTags';

/** Damaged or missing metadata gives null fields, never a rejection. */
export const readPhotoMetadata = async (
  fileStore: FileStore,
  uri: string,
): Promise<PhotoMetadata> => {
  const reader = await openReader(fileStore, uri);
  const container = await readContainer(reader);
  const {tags, isComplete} = await readTags(reader, container.blocks);
  const hasUnreadableData =
    !isComplete || (await container.hasUnreadableData());
  // An editor can keep the motion photo tag and drop the appended video.
  const hasEmbeddedVideo =
    container.hasVideoBoxes ||
    (container.mayEndWithVideo && hasMotionPhotoTag(tags));
  // With thousands of tags, building the fields takes most of one batch.
  await yieldToEventLoop();
  return {
    imageInfo: buildImageInfo(container.header, tags, reader.fileSize),
    exif: {
      ...getCaptureFields(tags),
      ...getPositionFields(tags),
      disclosures: findDisclosures(tags, {hasEmbeddedVideo, hasUnreadableData}),
      allTags: buildAllTags(tags),
    },
  };
};
