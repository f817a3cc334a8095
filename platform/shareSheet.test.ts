import {nativeModules, PLATFORMS, simulatePhone} from '../test/native/phone';
import {shareSheet} from './shareSheet';

const URIS = ['file:///cache/photo.jpg', 'file:///cache/report.pdf'];
const {open} = nativeModules.RNShare;

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => simulatePhone(os));

  it('shares all files in one sheet, under their own names', async () => {
    open.mockResolvedValue({success: true});

    await shareSheet.shareFiles(URIS);

    expect(open.mock.calls).toEqual([[{urls: URIS, failOnCancel: false}]]);
  });

  it('resolves if the user dismisses the sheet', async () => {
    open.mockResolvedValue({success: false, message: 'CANCELED'});

    await expect(shareSheet.shareFiles(URIS)).resolves.toBeUndefined();
  });

  it('rejects with shareFailed if the sheet fails', async () => {
    open.mockRejectedValue(new Error('activityError'));

    await expect(shareSheet.shareFiles(URIS)).rejects.toMatchObject({
      code: 'shareFailed',
    });
  });
});
