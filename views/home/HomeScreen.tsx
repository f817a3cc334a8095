import {useState} from 'react';
import {BottomBar} from '../../components/BottomBar';
import {ButtonRow} from '../../components/ButtonRow';
import {DeleteAnalysisSheet} from '../../components/DeleteAnalysisSheet';
import {
  useIsScreenVisible,
  useNavigationButton,
  useNavigator,
} from '../../helpers/navigation';
import {useAnalyzePickedPhoto} from '../../helpers/useAnalyzePickedPhoto';
import {History} from './History';
import {NoticeSheet} from './NoticeSheet';
import {strings} from './strings';

export const HomeScreen = () => {
  const {openScreen} = useNavigator();
  const isVisible = useIsScreenVisible();
  const analyzeLibraryPhoto = useAnalyzePickedPhoto('library', openScreen);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);

  useNavigationButton('settings', () => openScreen({name: 'Settings'}));

  return (
    <>
      <History onDelete={setIdToDelete} />
      <BottomBar>
        <ButtonRow
          buttons={[
            {
              label: strings.photoLibrary,
              icon: 'picture',
              variant: 'primary',
              onPress: analyzeLibraryPhoto,
            },
            {
              label: strings.camera,
              icon: 'camera',
              onPress: () => openScreen({name: 'Camera'}),
            },
          ]}
        />
      </BottomBar>
      {idToDelete !== null && (
        <DeleteAnalysisSheet
          analysisId={idToDelete}
          onClose={() => setIdToDelete(null)}
        />
      )}
      {idToDelete === null && isVisible && <NoticeSheet />}
    </>
  );
};
