import {yieldToEventLoop} from '../../../analysis/batching';
import {groupTags} from '../../../analysis/metadata/tagGroups';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {COLORS, TEXT_STYLES} from '../styles';
import {drawHeading} from './heading';
import {drawPropertyTable} from './propertyTable';

const TABLE_STYLE = {
  textStyle: TEXT_STYLES.small,
  labelWidth: 112,
  rowPadding: 2.5,
};
const GROUP_TITLE_STYLE = {...TEXT_STYLES.captionStrong, color: COLORS.accent};
const GROUP_TITLE_HEIGHT = 16;
const GROUP_GAP = 12;
/** A title and its first rows. */
const MIN_GROUP_HEIGHT = 60;

export const drawAllTags = async (
  flow: PageFlow,
  allTags: Record<string, string>,
): Promise<void> => {
  // Sorting thousands of tags takes a time slice of its own.
  await yieldToEventLoop();
  const groups = groupTags(allTags, '');
  if (groups.length === 0) {
    return;
  }
  await drawHeading(flow, PDF_STRINGS.allTags, MIN_GROUP_HEIGHT);
  for (const {title, data} of groups) {
    flow.ensureSpace(MIN_GROUP_HEIGHT);
    const {canvas, frame} = await flow.addRow(GROUP_TITLE_HEIGHT);
    canvas.drawText(title, frame, GROUP_TITLE_STYLE);
    const properties = data.map(({name, value}) => ({label: name, value}));
    await drawPropertyTable(flow, properties, TABLE_STYLE);
    flow.addGap(GROUP_GAP);
  }
};
