import {format} from 'date-fns/format';
import type {Analysis} from '../../../analysis/types';
import {LOGO} from '../../logo';
import {sliceFrame, type Frame} from '../frame';
import type {PageCanvas} from '../PageCanvas';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {COLORS, TEXT_STYLES} from '../styles';

const HEADER_HEIGHT = 54;
const LOGO_SIZE = 36;
const TITLE_OFFSET = {x: 48, y: 10};
const DATE_OFFSET_Y = 9;

const drawLogo = (canvas: PageCanvas, frame: Frame): void => {
  const scale = LOGO_SIZE / LOGO.size;
  canvas.drawPath(LOGO.corners.path, frame, {
    scale,
    borderColor: COLORS.textPrimary,
    borderWidth: LOGO.corners.strokeWidth,
  });
  canvas.drawPath(LOGO.bars.path, frame, {
    scale,
    borderColor: COLORS.accent,
    borderWidth: LOGO.bars.strokeWidth,
  });
};

export const drawHeader = async (
  flow: PageFlow,
  {createdAt}: Analysis,
): Promise<void> => {
  const {title, body, caption, captionStrong} = TEXT_STYLES;
  const {canvas, frame} = await flow.addRow(HEADER_HEIGHT);
  drawLogo(canvas, frame);

  const nameFrame = {...frame, x: frame.x + TITLE_OFFSET.x};
  const titleFrame = sliceFrame(nameFrame, TITLE_OFFSET.y);
  const nameStyle = {...captionStrong, color: COLORS.accent};
  canvas.drawText(PDF_STRINGS.appName, nameFrame, nameStyle);
  canvas.drawText(PDF_STRINGS.title, titleFrame, title);

  const dateFrame = sliceFrame(frame, DATE_OFFSET_Y);
  const scopeFrame = sliceFrame(dateFrame, body.lineHeight);
  const date = format(createdAt, 'MMMM d, yyyy');
  canvas.drawText(
    PDF_STRINGS.formatAnalysisDate(date),
    dateFrame,
    body,
    'right',
  );
  canvas.drawText(PDF_STRINGS.scope, scopeFrame, caption, 'right');
};
