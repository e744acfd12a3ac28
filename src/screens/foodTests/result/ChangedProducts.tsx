import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Loaded } from '../../../components/Loaded';
import { Tappable } from '../../../components/Tappable';
import { VerdictBadge } from '../../../components/VerdictBadge';
import type { ChangedVerdict } from '../../../domain/foodTests/offer';
import type { ToleranceLevels } from '../../../domain/scoring/tolerances';
import { useChangedVerdicts } from '../../../hooks/foodTests/foodTests';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { scanTitle } from '../../../wording/scan/wordScans';

const SHOWN_AT_ONCE = 8;

function ProductRow({ scan, was, now }: ChangedVerdict): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = scanTitle(scan);
  const earlier = t('foodTests.offer.was', { verdict: t(`common.verdicts.${was}`) });
  return (
    <Tappable
      label={[title, t(`common.verdicts.${now.verdict}`), earlier].join(', ')}
      onPress={() => navigation.navigate('ScanResult', { scanId: scan.id })}
      className="flex-row items-center gap-2 rounded-entry bg-field px-4 py-3"
    >
      <View className="flex-1 gap-1.5">
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <VerdictBadge verdict={now.verdict} uncertain={now.tag} />
        <AppText variant="caption" tone="hint">
          {earlier}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

interface ChangedProductsProps extends Record<'before' | 'after', ToleranceLevels> {
  onlyGreen?: boolean;
}

export function ChangedProducts({ before, after, onlyGreen }: ChangedProductsProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const { data, isError, refetch } = useChangedVerdicts(before, after);
  const wanted = data?.filter(({ now }) => !onlyGreen || now.verdict === 'suitable');
  return (
    <Loaded query={{ data: wanted, isError, refetch }}>
      {(changed) => (
        <View className="gap-2">
          <AppText tone="muted">
            {changed.length > 0
              ? t(onlyGreen ? 'foodTests.offer.green' : 'foodTests.offer.changed', { count: changed.length })
              : t(onlyGreen ? 'foodTests.offer.noneGreen' : 'foodTests.offer.noneChanged')}
          </AppText>
          {changed.slice(0, shown).map((product) => (
            <ProductRow key={product.scan.id} {...product} />
          ))}
          {changed.length > shown && (
            <Button
              variant="plain"
              label={t('foodTests.offer.more')}
              onPress={() => setShown(shown + SHOWN_AT_ONCE)}
            />
          )}
        </View>
      )}
    </Loaded>
  );
}
