import {yieldAfterTimeSlice} from '../../../analysis/batching';
import {sliceFrame, type Frame} from '../frame';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {CONTENT_BOTTOM, CONTENT_WIDTH, PAGE, TEXT_STYLES} from '../styles';
import {REPLACEMENT_CHARACTER} from '../Typeface';

const FOOTER_FRAME: Frame = {
  x: PAGE.margin,
  y: CONTENT_BOTTOM + 14,
  width: CONTENT_WIDTH,
  height: 18,
};
const TEXT_FRAME = sliceFrame(FOOTER_FRAME, 6);

export const drawFooters = async ({canvases}: PageFlow): Promise<void> => {
  for (const [index, canvas] of canvases.entries()) {
    await yieldAfterTimeSlice();
    const note = canvas.hasReplacedCharacters
      ? PDF_STRINGS.formatReplacementNote(REPLACEMENT_CHARACTER)
      : `${PDF_STRINGS.appName} · ${PDF_STRINGS.title}`;
    const pageNumber = PDF_STRINGS.formatPageNumber(index + 1, canvases.length);
    canvas.drawDivider(FOOTER_FRAME);
    canvas.drawText(note, TEXT_FRAME, TEXT_STYLES.caption);
    canvas.drawText(pageNumber, TEXT_FRAME, TEXT_STYLES.caption, 'right');
  }
};
