import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {startOfDay} from 'date-fns/startOfDay';
import type {Analysis} from '../../analysis/types';
import type {UnreadableRecord} from '../../store/history';
import {strings} from './strings';

interface HistorySection {
  key: string;
  /** Local midnight, or null for the unreadable records. */
  day: Date | null;
  data: (Analysis | UnreadableRecord)[];
}

/** Groups analyses, which are sorted newest first, by local day. */
export const buildHistorySections = (
  analyses: Analysis[],
  unreadableRecords: UnreadableRecord[],
): HistorySection[] => {
  const sections: HistorySection[] = [];
  for (const analysis of analyses) {
    const section = sections.at(-1);
    // Both are UTC ISO strings, which compare in time order without being parsed.
    if (section && analysis.createdAt >= section.key) {
      section.data.push(analysis);
    } else {
      const day = startOfDay(analysis.createdAt);
      sections.push({key: day.toISOString(), day, data: [analysis]});
    }
  }
  if (unreadableRecords.length > 0) {
    sections.push({key: 'unreadable', day: null, data: unreadableRecords});
  }
  return sections;
};

export const formatSectionTitle = ({day}: HistorySection): string => {
  if (day === null) {
    return strings.unreadable.section;
  }
  if (isToday(day)) {
    return strings.today;
  }
  if (isYesterday(day)) {
    return strings.yesterday;
  }
  return format(day, isThisYear(day) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
};
