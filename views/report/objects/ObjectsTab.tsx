import type {Detection} from '../../../analysis/objects/types';
import {RowGroup} from '../../../components/forms/RowGroup';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {StatusMessage} from '../../../components/StatusMessage';
import {strings} from '../strings';
import type {ReportView} from '../useReportView';
import {DetectionRow} from './DetectionRow';

interface ObjectsTabProps {
  detections: Detection[];
  view: ReportView;
}

export const ObjectsTab = ({detections, view}: ObjectsTabProps) => {
  if (detections.length === 0) {
    return <StatusMessage icon="scan" {...strings.objects.empty} />;
  }

  const hasBoxes = detections.some(detection => detection.box !== null);
  return (
    <>
      <RowGroup>
        <SwitchRow
          label={strings.objects.showBoxes}
          description={hasBoxes ? undefined : strings.objects.noBoxes}
          value={hasBoxes && view.areBoxesVisible}
          isDisabled={!hasBoxes}
          onChange={view.toggleBoxes}
        />
      </RowGroup>
      <RowGroup>
        {detections.map((detection, index) => (
          <DetectionRow
            key={index}
            detection={detection}
            isHighlighted={index === view.highlightedIndex}
            onPress={() => view.toggleHighlight(index)}
          />
        ))}
      </RowGroup>
    </>
  );
};
