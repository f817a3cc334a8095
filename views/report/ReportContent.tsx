import {useMemo, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {getFilterSelection} from '../../analysis/filterSelection';
import type {Analysis, Report, Step} from '../../analysis/types';
import {usePhotoImage} from '../../components/photo/usePhotoImage';
import {SPACING} from '../../helpers/theme';
import {getPhotoLayout} from './photo/photoLayout';
import {ReportPhoto} from './photo/ReportPhoto';
import {TabBar} from './TabBar';
import {TabContent} from './TabContent';
import {useReportView} from './useReportView';

interface ReportContentProps {
  analysis: Analysis;
  report: Report;
}

const TAB_BAR_INDEX = 1;

export const ReportContent = ({analysis, report}: ReportContentProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const windowSize = useWindowDimensions();
  const layout = useMemo(
    () => getPhotoLayout(analysis.displaySize, windowSize),
    [analysis.displaySize, windowSize],
  );
  const photo = usePhotoImage(analysis.analysisCopyUri);
  const isMotionReduced = useReducedMotion();
  const view = useReportView(() =>
    scrollViewRef.current?.scrollTo({y: 0, animated: !isMotionReduced}),
  );
  const visibleFilter = useMemo(
    () => (view.isFilterVisible ? getFilterSelection(analysis) : null),
    [analysis, view.isFilterVisible],
  );

  const selectTab = (tab: Step) => {
    view.selectTab(tab);
    if (scrollOffsetRef.current > layout.viewport.height) {
      scrollViewRef.current?.scrollTo({
        y: layout.viewport.height,
        animated: false,
      });
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[TAB_BAR_INDEX]}
      contentContainerStyle={styles.scrollContent}
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}>
      <ReportPhoto
        analysis={analysis}
        report={report}
        view={view}
        photo={photo}
        filter={visibleFilter}
        layout={layout}
      />
      <TabBar selectedTab={view.tab} onSelect={selectTab} />
      <View style={styles.tabContent}>
        <TabContent
          analysis={analysis}
          report={report}
          view={view}
          image={photo.image}
          filter={visibleFilter}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  tabContent: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.md},
});
