import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { productNamed, productOf } from '../../../domain/alternatives/productOf';
import { swapsForIngredients, swapsForProduct } from '../../../domain/alternatives/swapsFor';
import type { Food } from '../../../domain/foods/catalogue';
import { productKeyOf } from '../../../domain/scan/productKey';
import type { Scan } from '../../../domain/scan/scan';
import type { ListReading } from '../../../domain/scan/scanLists';
import type { Assessment } from '../../../domain/scoring/assessment';
import { useOwnAlternatives } from '../../../hooks/scan/storedScans';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { useTolerances } from '../../../stores/tolerances';
import { scanTitle } from '../../../wording/scan/wordScans';
import { wordFood } from '../../../wording/tolerances/wordTolerances';

interface AlternativesProps {
  assessment: Assessment;
  product: Food | null;
  productKey: string | null;
  /** A pack is swapped whole, and what is cooked at home by the ingredient. */
  isPack: boolean;
}

function Alternatives({ assessment, product, productKey, isPack }: AlternativesProps): ReactElement | null {
  const voice = useVoice();
  const { t, language } = voice;
  const navigation = useAppNavigation();
  const levels = useTolerances((state) => state.levels);
  const warns = assessment.verdict === 'caution' || assessment.verdict === 'unsuitable';
  const own = useOwnAlternatives(warns ? product : null, productKey);
  const advice = (
    isPack
      ? [{ foodId: null, swaps: swapsForProduct(product, assessment, levels) }]
      : swapsForIngredients(assessment, levels)
  ).filter(({ swaps }) => swaps.length > 0);
  if (own.length + advice.length === 0) return null;

  return (
    <Section title={t('scan.result.alternatives')}>
      <View testID="swaps">
        <RowGroup>
          {own.map((scan) => (
            <ListRow
              key={scan.id}
              title={scanTitle(scan)}
              value={t('scan.food.kinds.product')}
              onPress={() => navigation.push('ScanResult', { scanId: scan.id })}
            />
          ))}
          {advice.map(({ foodId, swaps }) => (
            <View key={foodId} accessible className="gap-0.5 p-4">
              {foodId !== null && assessment.matches.length > 1 && (
                <AppText variant="label" tone="muted">
                  {t('scan.result.insteadOf', { food: wordFood(foodId, voice) })}
                </AppText>
              )}
              <AppText>
                {capitalised(
                  swaps.map((swap) => swap.name?.[language] ?? wordFood(swap.foodId ?? '', voice)).join(', '),
                )}
              </AppText>
            </View>
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}

interface ScanAlternativesProps {
  scan: Scan;
  reading: ListReading;
  assessment: Assessment;
}

export function ScanAlternatives({ scan, reading, assessment }: ScanAlternativesProps): ReactElement {
  const product = useMemo(
    () => (reading.recipe ? null : productOf(scan.productName, reading)),
    [scan.productName, reading],
  );
  const isPack = !reading.recipe && (reading.isPrinted || product !== null);
  return (
    <Alternatives assessment={assessment} product={product} productKey={productKeyOf(scan)} isPack={isPack} />
  );
}

export function FoodAlternatives({
  name,
  assessment,
}: {
  name: string;
  assessment: Assessment;
}): ReactElement {
  const product = useMemo(() => productNamed(name), [name]);
  return <Alternatives assessment={assessment} product={product} productKey={null} isPack={false} />;
}
