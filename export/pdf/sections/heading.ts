import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {TEXT_STYLES} from '../styles';

const SECTION_GAP = 20;
const HEADING_HEIGHT = 24;
const DEFAULT_CONTENT_HEIGHT = 60;

/** Keeps the heading on one page with the first contentHeight points of its section. */
export const drawHeading = async (
  flow: PageFlow,
  title: string,
  contentHeight = DEFAULT_CONTENT_HEIGHT,
): Promise<void> => {
  flow.addGap(SECTION_GAP);
  flow.ensureSpace(HEADING_HEIGHT + contentHeight);
  const {canvas, frame} = await flow.addRow(HEADING_HEIGHT);
  canvas.drawText(title, frame, TEXT_STYLES.heading);
};

export const drawEmptySection = async (
  flow: PageFlow,
  title: string,
  message: string,
): Promise<void> => {
  const style = TEXT_STYLES.bodySecondary;
  await drawHeading(flow, title, style.lineHeight);
  const {canvas, frame} = await flow.addRow(style.lineHeight);
  canvas.drawText(message, frame, style);
};

export const drawFailedSection = (
  flow: PageFlow,
  title: string,
): Promise<void> => drawEmptySection(flow, title, PDF_STRINGS.failedStep);
