import {useMemo} from 'react';
import {countWords} from '../../../analysis/text/countWords';
import {joinLines} from '../../../analysis/text/joinLines';
import type {TextBlock} from '../../../analysis/text/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/forms/RowGroup';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {SpacedRow} from '../../../components/SpacedRow';
import {StatusMessage} from '../../../components/StatusMessage';
import {useCopyText} from '../../../components/useCopyText';
import {strings} from '../strings';
import type {ReportView} from '../useReportView';
import {TextBlockCard} from './TextBlockCard';

interface TextTabProps {
  blocks: TextBlock[];
  view: ReportView;
}

export const TextTab = ({blocks, view}: TextTabProps) => {
  const copyText = useCopyText();
  const {areLinesJoined} = view;
  const blockTexts = useMemo(
    () => blocks.map(({text}) => (areLinesJoined ? joinLines(text) : text)),
    [blocks, areLinesJoined],
  );

  if (blocks.length === 0) {
    return <StatusMessage icon="file-text" {...strings.text.empty} />;
  }

  const fullText = blockTexts.join('\n\n');
  const copyWords = (text: string) =>
    copyText(text, strings.text.formatWordCount(countWords(text)));

  return (
    <>
      <SpacedRow>
        <AppText color="textSecondary">
          {strings.text.formatCounts(blocks.length, countWords(fullText))}
        </AppText>
        <Button
          isCompact
          variant="primary"
          icon="copy"
          label={strings.text.copyAll}
          onPress={() => copyWords(fullText)}
        />
      </SpacedRow>
      <RowGroup>
        <SwitchRow
          label={strings.text.joinLines}
          value={areLinesJoined}
          onChange={view.setAreLinesJoined}
        />
      </RowGroup>
      {blockTexts.map((text, index) => (
        <TextBlockCard
          key={index}
          text={text}
          blockNumber={index + 1}
          isHighlighted={index === view.highlightedIndex}
          onPress={() => view.toggleHighlight(index)}
          onCopy={() => copyWords(text)}
        />
      ))}
    </>
  );
};
