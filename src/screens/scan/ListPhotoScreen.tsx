import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ListShutter } from './ListShutter';
import { TypeListButton } from './TypeListButton';
import { Viewfinder } from './Viewfinder';

/** The ingredient camera for a scan that needs its list. */
export function ListPhotoScreen({ route }: StaticScreenProps<{ scanId: string }>): ReactElement {
  const { t } = useTranslation();
  const { scanId } = route.params;
  return (
    <Screen title={t('scan.photo.title')} scroll={false} footer={<TypeListButton scanId={scanId} />}>
      <Viewfinder target="list">{(camera) => <ListShutter camera={camera} scanId={scanId} />}</Viewfinder>
    </Screen>
  );
}
