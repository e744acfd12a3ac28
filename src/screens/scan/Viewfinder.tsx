import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { Sighting } from '../../domain/barcodes/BarcodeReader';
import type { ScanTarget, Size } from '../../domain/camera/framing';
import { useCameraAccess } from '../../hooks/scan/useCameraAccess';
import type { LiveCamera } from '../../hooks/scan/useListPhoto';
import { AimingFrame } from './AimingFrame';
import { CameraNeeded } from './CameraNeeded';
import { CameraFeed } from './feed/CameraFeed';
import type { Feed } from './feed/feedProps';

/** Under this height, as beside a keyboard, the controls would cover the barcode's frame. The shutter always stays. */
const ROOM_FOR_CONTROLS = 200;

interface ViewfinderProps {
  target: ScanTarget;
  onStart?: () => void;
  onSighting?: (sighting: Sighting, view: Size) => void;
  /** Offered when the camera can't be used. */
  alternative?: ReactNode;
  /** Hints and controls, laid over the picture while the camera runs. */
  children: (camera: LiveCamera) => ReactNode;
}

/** Unmounted when the camera stops, which also puts the torch out. */
function RunningCamera({
  view,
  target,
  onStart,
  onSighting,
  onFailure,
  children,
}: ViewfinderProps & { view: Size; onFailure: () => void }): ReactElement {
  const { t } = useTranslation();
  const [feed, setFeed] = useState<Feed | null>(null);
  const [started, setStarted] = useState<{ hasTorch: boolean }>();
  const [torch, setTorch] = useState(false);

  return (
    <>
      <CameraFeed
        ref={setFeed}
        target={target}
        torch={torch}
        onStart={(abilities) => {
          setStarted(abilities);
          onStart?.();
        }}
        onFailure={onFailure}
        onSighting={onSighting && started && ((sighting) => onSighting(sighting, view))}
      />
      <AimingFrame view={view} target={target} />
      <Pressable accessible={false} tabIndex={-1} onPress={Keyboard.dismiss} className="absolute inset-0" />
      {feed && started && (target === 'list' || view.height >= ROOM_FOR_CONTROLS) && (
        <>
          {children({ view, takePhoto: feed.takePhoto })}
          {started.hasTorch && (
            <Tappable
              role="switch"
              aria-checked={torch}
              label={t('scan.camera.torch')}
              onPress={() => setTorch(!torch)}
              className={`absolute bottom-4 right-4 items-center justify-center rounded-full ${torch ? 'bg-ink' : 'bg-selected'}`}
            >
              <Icon
                name={torch ? 'flashlight-on' : 'flashlight-off'}
                size={24}
                tone={torch ? 'onAction' : 'ink'}
              />
            </Tappable>
          )}
        </>
      )}
    </>
  );
}

/** The live camera with its frame and torch, or what stands in the way of it. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const camera = useCameraAccess();
  const [view, setView] = useState<Size>();

  if (camera.obstacle) {
    return (
      <CameraNeeded obstacle={camera.obstacle} onAsk={camera.ask} onOpenSettings={camera.openSettings}>
        {props.alternative}
      </CameraNeeded>
    );
  }
  return (
    <View
      testID="viewfinder"
      className="flex-1 overflow-hidden rounded-card bg-scrim"
      onLayout={({ nativeEvent: { layout } }) => setView({ width: layout.width, height: layout.height })}
    >
      {camera.shouldRun && view && <RunningCamera {...props} view={view} onFailure={camera.reportFailure} />}
    </View>
  );
}
