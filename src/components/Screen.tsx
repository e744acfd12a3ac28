import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLeave } from '../hooks/useAppNavigation';
import { MOST_TEXT_SCALE } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';

interface ScreenProps extends Omit<PageProps, 'header'> {
  /** Or a control that holds the heading. */
  title: string | ReactElement;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
}

/** A page with its title, and a way back unless it is a tab. */
export function Screen({ title, actions, ...page }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const isTab = useNavigationState((state) => state.type === 'tab');

  const header = (
    <View className="min-h-16 flex-row items-center gap-1 py-2">
      {!isTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={leave} className="-ml-3" />}
      {typeof title === 'string' ? (
        <AppText
          role="heading"
          variant={isTab ? 'headline' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          className="min-w-0 flex-1"
        >
          {title}
        </AppText>
      ) : (
        title
      )}
      {actions ? <View className="-mr-3 flex-row items-center">{actions}</View> : null}
    </View>
  );
  return <Page header={header} {...page} />;
}
