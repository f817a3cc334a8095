import {useState} from 'react';
import type {Step} from '../../analysis/types';

export type QualityOverlay = 'off' | 'focus' | 'clipping';

/** Holds the choices that the photo shows or that outlast a change of tab. */
export const useReportView = (scrollToPhoto: () => void) => {
  const [tab, setTab] = useState<Step>('info');
  const [highlightedIndex, setHighlightedIndex] = useState<number | null>(null);
  const [areBoxesVisible, setAreBoxesVisible] = useState(true);
  const [qualityOverlay, setQualityOverlay] = useState<QualityOverlay>('off');
  const [isFilterVisible, setIsFilterVisible] = useState(true);
  const [areLinesJoined, setAreLinesJoined] = useState(true);

  return {
    tab,
    /** The index of a label or a text block, depending on the tab. */
    highlightedIndex,
    areBoxesVisible,
    qualityOverlay,
    isFilterVisible,
    areLinesJoined,
    setAreLinesJoined,
    scrollToPhoto,
    selectTab: (nextTab: Step) => {
      setTab(nextTab);
      setHighlightedIndex(null);
    },
    toggleHighlight: (index: number) => {
      if (index === highlightedIndex) {
        setHighlightedIndex(null);
      } else {
        setHighlightedIndex(index);
        scrollToPhoto();
      }
    },
    toggleBoxes: () => {
      setAreBoxesVisible(!areBoxesVisible);
      setHighlightedIndex(null);
      if (!areBoxesVisible) {
        scrollToPhoto();
      }
    },
    selectQualityOverlay: (overlay: QualityOverlay) => {
      setQualityOverlay(overlay);
      if (overlay !== 'off') {
        scrollToPhoto();
      }
    },
    toggleFilter: () => setIsFilterVisible(!isFilterVisible),
  };
};

export type ReportView = ReturnType<typeof useReportView>;
