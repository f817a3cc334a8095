import {useEffect, useState} from 'react';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Spinner} from '../../components/icons/Spinner';
import {Sheet} from '../../components/Sheet';
import {commonStrings} from '../../components/strings';
import {useNavigationButton, useNavigator} from '../../helpers/navigation';
import {FIXED_COLORS} from '../../helpers/theme';
import type {AnalysisScreenProps} from '../../services/Navigator';
import {selectAnalysis} from '../../store/history';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPendingImport} from '../../store/imports';
import {cancelAnalysis} from '../../store/thunks/cancelAnalysis';
import {StepList} from './StepList';
import {strings} from './strings';

export const AnalyzingScreen = ({analysisId}: AnalysisScreenProps) => {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const analysis = useAppSelector(state => selectAnalysis(state, analysisId));
  const pendingImport = useAppSelector(state =>
    selectPendingImport(state, analysisId),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const source = (analysis ?? pendingImport)?.source;
  const isDiscarded = !analysis && !pendingImport;
  const isFinished =
    analysis?.status === 'complete' || analysis?.status === 'partial';

  useEffect(() => {
    if (isDiscarded) {
      navigator.closeScreen();
    }
  }, [navigator, isDiscarded]);

  useEffect(() => {
    if (isFinished && !isConfirming) {
      navigator.replaceScreen({name: 'Report', props: {analysisId}});
    }
  }, [navigator, analysisId, isFinished, isConfirming]);

  const closeSheet = () => setIsConfirming(false);
  const discardAnalysis = async () => {
    await dispatch(cancelAnalysis(analysisId));
    closeSheet();
  };
  const requestCancel =
    source === 'camera' ? () => setIsConfirming(true) : discardAnalysis;

  useNavigationButton('back', requestCancel);

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.photo}>
          {analysis ? (
            <Image
              alt={strings.photo}
              source={{uri: analysis.analysisCopyUri}}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Spinner size={36} />
          )}
        </View>
        <StepList stepStatus={analysis?.stepStatus} />
      </ScrollView>
      <BottomBar>
        <Button label={commonStrings.cancel} onPress={requestCancel} />
      </BottomBar>
      {isConfirming && (
        <Sheet
          title={strings.discardCapture.title}
          message={strings.discardCapture.message}
          onDismiss={closeSheet}
          buttons={[
            {label: strings.discardCapture.keep, onPress: closeSheet},
            {
              label: strings.discardCapture.discard,
              variant: 'destructive',
              onPress: discardAnalysis,
            },
          ]}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  photo: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.black,
  },
});
