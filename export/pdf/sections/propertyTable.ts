import chunk from 'lodash/chunk';
import truncate from 'lodash/truncate';
import type {Property} from '../../../analysis/format/properties';
import {sliceFrame, splitIntoColumns} from '../frame';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {
  COLORS,
  COLUMN_GAP,
  CONTENT_WIDTH,
  TEXT_STYLES,
  type TextStyle,
} from '../styles';

interface TableStyle {
  textStyle: TextStyle;
  labelWidth: number;
  rowPadding: number;
}

const DEFAULT_TABLE_STYLE: TableStyle = {
  textStyle: TEXT_STYLES.body,
  labelWidth: 72,
  rowPadding: 4,
};
const COLUMN_COUNT = 2;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / COLUMN_COUNT;
const LABEL_GAP = 6;
/** Keeps the tallest row well within one page. */
const TRUNCATION = {length: 160, omission: '…'};

/** Draws properties two to a row. */
export const drawPropertyTable = async (
  flow: PageFlow,
  properties: Property[],
  {textStyle, labelWidth, rowPadding} = DEFAULT_TABLE_STYLE,
): Promise<void> => {
  const secondaryStyle = {...textStyle, color: COLORS.textSecondary};
  const valueOffset = labelWidth + LABEL_GAP;
  const wrapCell = (text: string, width: number) =>
    Array.from(flow.wrapText(truncate(text, TRUNCATION), width, textStyle));

  for (const rowProperties of chunk(properties, COLUMN_COUNT)) {
    const cells = rowProperties.map(({label, value}) => ({
      labelLines: wrapCell(label, labelWidth),
      valueLines: wrapCell(
        value ?? PDF_STRINGS.notAvailable,
        COLUMN_WIDTH - valueOffset,
      ),
      valueStyle: value === null ? secondaryStyle : textStyle,
    }));
    const lineCount = Math.max(
      ...cells.flatMap(cell => [
        cell.labelLines.length,
        cell.valueLines.length,
      ]),
    );
    const {canvas, frame} = await flow.addRow(
      lineCount * textStyle.lineHeight + 2 * rowPadding,
    );
    const columns = splitIntoColumns(frame, COLUMN_COUNT, COLUMN_GAP);
    cells.forEach(({labelLines, valueLines, valueStyle}, index) => {
      const labelFrame = sliceFrame(columns[index], rowPadding);
      const valueFrame = {...labelFrame, x: labelFrame.x + valueOffset};
      canvas.drawDivider(columns[index]);
      canvas.drawLines(labelLines, labelFrame, secondaryStyle);
      canvas.drawLines(valueLines, valueFrame, valueStyle);
    });
  }
};
