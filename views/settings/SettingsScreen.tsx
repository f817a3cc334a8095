import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ErrorText} from '../../components/ErrorText';
import {LinkRow} from '../../components/forms/LinkRow';
import {Row} from '../../components/forms/Row';
import {RowGroup} from '../../components/forms/RowGroup';
import {SegmentedPicker} from '../../components/forms/SegmentedPicker';
import {ScrollingPage} from '../../components/ScrollingPage';
import {useNavigator} from '../../helpers/navigation';
import {version} from '../../package.json';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectAppearance,
  selectSettingsStatus,
  setAppearance,
} from '../../store/settings';
import {resetSettings} from '../../store/thunks/resetSettings';
import {DeleteAllSheet} from './DeleteAllSheet';
import {HistoryLimitSheet} from './HistoryLimitSheet';
import {HistorySection} from './HistorySection';
import {OnDeviceCard} from './OnDeviceCard';
import {PrivacySection} from './PrivacySection';
import {strings} from './strings';

export const SettingsScreen = () => {
  const dispatch = useAppDispatch();
  const {openScreen} = useNavigator();
  const appearance = useAppSelector(selectAppearance);
  const status = useAppSelector(selectSettingsStatus);
  const [sheet, setSheet] = useState<'historyLimit' | 'deleteAll' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <ScrollingPage>
        <OnDeviceCard />
        <RowGroup>
          <Row label={strings.appearance}>
            <SegmentedPicker
              label={strings.appearance}
              options={strings.appearances}
              value={appearance}
              onChange={value => dispatch(setAppearance(value))}
            />
          </Row>
        </RowGroup>
        <PrivacySection />
        <HistorySection
          onChangeLimit={() => setSheet('historyLimit')}
          onDeleteAll={() => setSheet('deleteAll')}
        />
        <RowGroup title={strings.aboutSection}>
          <LinkRow
            label={strings.privacyPolicy}
            onPress={() => openScreen({name: 'Privacy'})}
          />
          <LinkRow
            label={strings.licenses}
            onPress={() => openScreen({name: 'Licenses'})}
          />
          <Row label={strings.version}>
            <AppText color="textSecondary">{version}</AppText>
          </Row>
        </RowGroup>
      </ScrollingPage>
      {(status === 'readFailed' || status === 'writeFailed') && (
        <BottomBar>
          <Card>
            <ErrorText message={strings[status]} />
          </Card>
          {status === 'readFailed' && (
            <Button
              label={strings.reset}
              onPress={() => dispatch(resetSettings())}
            />
          )}
        </BottomBar>
      )}
      {/* Outside the scroll view, which would take a sheet's first tap to dismiss the keyboard. */}
      {sheet === 'historyLimit' && <HistoryLimitSheet onClose={closeSheet} />}
      {sheet === 'deleteAll' && <DeleteAllSheet onClose={closeSheet} />}
    </>
  );
};
