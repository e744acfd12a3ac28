import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoText } from '../../domain/scan/photoText';
import type { Reason } from '../../domain/scan/teaching';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CameraScreen } from './CameraScreen';
import { ListShutter } from './ListShutter';
import { TypeListButton } from './TypeListButton';
import { Viewfinder } from './Viewfinder';

type ListPhotoParams = {
  /** The scan whose list is photographed. */
  scanId?: string;
  /** From the editor: whether the photo takes the place of its text, or shows the rest. */
  shows?: 'whole' | 'rest';
  /** Why the list will differ from the scan's, if the user has said. */
  reason?: Reason;
};

/** The ingredient camera, away from the Scan tab. */
export function ListPhotoScreen({ route }: StaticScreenProps<ListPhotoParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scanId, shows, reason } = route.params;
  const isRest = shows === 'rest';

  // Takes this screen's place, or goes back to the editor that opened it.
  const edit = (photo: PhotoText): void =>
    navigation.popTo('ListEditor', { scanId, reason, photo: { ...photo, isRest } });

  return (
    <CameraScreen
      title={t(isRest ? 'scan.photo.restTitle' : 'scan.photo.title')}
      controls={shows ? <View /> : <TypeListButton scanId={scanId} reason={reason} />}
    >
      <Viewfinder target="list">
        {(camera) => (
          <ListShutter camera={camera} aim={isRest ? t('scan.photo.aimAtRest') : undefined} onText={edit} />
        )}
      </Viewfinder>
    </CameraScreen>
  );
}
