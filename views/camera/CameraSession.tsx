import {useState} from 'react';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {useIsAppInForeground} from '../../helpers/useIsAppInForeground';
import {usePhotoImport} from '../../helpers/usePhotoImport';
import type {
  CameraPosition,
  CameraStatus,
} from '../../services/CameraViewfinder';
import {useAppSelector} from '../../store/hooks';
import {selectIsPickerOpen} from '../../store/imports';
import {CameraButton} from './CameraButton';
import {CameraMessage} from './CameraMessage';
import {CameraTopBar} from './CameraTopBar';
import {ShutterBar} from './ShutterBar';
import {ShutterButton} from './ShutterButton';
import {strings} from './strings';
import {useCapture} from './useCapture';

interface CameraSessionProps {
  onRestart(): void;
}

/** The viewfinder and its controls. Mount it only with camera permission. */
export const CameraSession = ({onRestart}: CameraSessionProps) => {
  const {CameraViewfinder} = useServices();
  const isScreenVisible = useIsScreenVisible();
  const isInForeground = useIsAppInForeground();
  const isPickerOpen = useAppSelector(selectIsPickerOpen);
  const {importCapture, importFromLibrary} = usePhotoImport();
  const {cameraRef, isCapturing, errorCode, capturePhoto} =
    useCapture(importCapture);
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});
  const [position, setPosition] = useState<CameraPosition>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);

  const isBusy = isCapturing || isPickerOpen;
  const otherPosition = position === 'back' ? 'front' : 'back';

  return (
    <>
      <CameraViewfinder
        ref={cameraRef}
        position={position}
        isActive={isScreenVisible && isInForeground && !isPickerOpen}
        onStatusChange={setStatus}
      />
      {status.state === 'ready' ? (
        <>
          <CameraTopBar>
            {status.hasFlash && (
              <CameraButton
                label={strings.flash}
                icon="thunderbolt"
                isOn={isFlashOn}
                isDisabled={isBusy}
                onPress={() => setIsFlashOn(!isFlashOn)}
              />
            )}
          </CameraTopBar>
          <ShutterBar
            errorCode={errorCode}
            leftButton={
              <CameraButton
                label={strings.library}
                icon="picture"
                isDisabled={isBusy}
                onPress={importFromLibrary}
              />
            }
            rightButton={
              status.canSwitchPosition && (
                <CameraButton
                  label={strings.switchTo[otherPosition]}
                  icon="sync"
                  isDisabled={isBusy}
                  onPress={() => setPosition(otherPosition)}
                />
              )
            }>
            <ShutterButton
              isCapturing={isCapturing}
              isDisabled={isBusy}
              onPress={() => capturePhoto(isFlashOn && status.hasFlash)}
            />
          </ShutterBar>
        </>
      ) : (
        <CameraMessage state={status.state} onRetry={onRestart} />
      )}
    </>
  );
};
