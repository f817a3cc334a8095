import {useState} from 'react';
import {BottomBar} from '../../components/BottomBar';
import {ButtonRow} from '../../components/ButtonRow';
import {DeleteAnalysisSheet} from '../../components/DeleteAnalysisSheet';
import {
  useIsScreenVisible,
  useNavigationButton,
  useNavigator,
} from '../../helpers/navigation';
import {usePhotoImport} from '../../helpers/usePhotoImport';
import {History} from './History';
import {NoticeSheet} from './NoticeSheet';
import {strings} from './strings';

export const HomeScreen = () => {
  const {openScreen} = useNavigator();
  const isVisible = useIsScreenVisible();
  const {importFromLibrary} = usePhotoImport({isHome: true});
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
              onPress: importFromLibrary,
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
