import {IDENTITY_MATRIX} from '../../filters/colorMatrix';
import {nativeModules} from '../../test/native/phone';
import {imageRenderer} from './imageRenderer';

const {renderImage} = nativeModules.ImageAnalyzer;

const renderJpeg = () =>
  imageRenderer.renderImage('file:///photo.heic', IDENTITY_MATRIX, {
    uri: 'file:///export.jpg',
    format: 'jpeg',
  });

it('renders at JPEG quality 95', async () => {
  renderImage.mockResolvedValue(undefined);

  await renderJpeg();

  expect(renderImage).toHaveBeenCalledWith(
    'file:///photo.heic',
    IDENTITY_MATRIX,
    'file:///export.jpg',
    'jpeg',
    95,
  );
});

it('rejects with an AppError if the image does not fit in memory', async () => {
  renderImage.mockRejectedValue({code: 'outOfMemory'});

  await expect(renderJpeg()).rejects.toMatchObject({
    name: 'AppError',
    code: 'outOfMemory',
  });
});
