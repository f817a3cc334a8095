import {joinLines} from '../../../analysis/text/joinLines';
import type {TextBlock} from '../../../analysis/text/types';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {CONTENT_WIDTH, TEXT_STYLES} from '../styles';
import {drawEmptySection, drawFailedSection, drawHeading} from './heading';

const BLOCK_GAP = 7;

const drawParagraph = async (flow: PageFlow, text: string): Promise<void> => {
  const style = TEXT_STYLES.body;
  for (const line of flow.wrapText(text, CONTENT_WIDTH, style)) {
    const {canvas, frame} = await flow.addRow(style.lineHeight);
    canvas.drawText(line, frame, style);
  }
};

export const drawRecognizedText = async (
  flow: PageFlow,
  blocks: TextBlock[] | null,
): Promise<void> => {
  if (!blocks) {
    return drawFailedSection(flow, PDF_STRINGS.text);
  }
  if (blocks.length === 0) {
    return drawEmptySection(flow, PDF_STRINGS.text, PDF_STRINGS.noText);
  }
  await drawHeading(flow, PDF_STRINGS.text, 2 * TEXT_STYLES.body.lineHeight);
  for (const block of blocks) {
    for (const paragraph of joinLines(block.text).split('\n')) {
      await drawParagraph(flow, paragraph);
    }
    flow.addGap(BLOCK_GAP);
  }
};
