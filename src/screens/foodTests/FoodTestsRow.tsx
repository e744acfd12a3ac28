import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFoodTests } from '../../hooks/foodTests/foodTests';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function FoodTestsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useFoodTests().data?.length ?? 0;
  return (
    <ListRow
      icon="science"
      title={t('foodTests.title')}
      detail={count > 0 ? t('foodTests.list.count', { count }) : t('foodTests.list.none')}
      onPress={() => navigation.navigate('FoodTests')}
    />
  );
}
