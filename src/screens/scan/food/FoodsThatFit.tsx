import { memo, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { FoldingRow } from '../../../components/FoldingRow';
import { RowGroup } from '../../../components/RowGroup';
import { foodsThatFit, type FittingFoods } from '../../../domain/alternatives/foodsThatFit';
import { FODMAP_GROUPS } from '../../../domain/fodmapGroups';
import type { Food } from '../../../domain/foods/catalogue';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { useTolerances } from '../../../stores/tolerances';
import { wordGrams } from '../../../wording/scan/wordAmounts';
import { wordLowGrams } from '../../../wording/scan/wordShoppingList';
import { nameList } from '../../../wording/voice';

function Chips({ title, children }: { title: string; children: ReactNode[] }): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-1 px-5 pb-4">
      <AppText variant="label" tone="muted">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

function SectionRow({ section, suitable, upToAPortion }: FittingFoods): ReactElement {
  const voice = useVoice();
  const { t, language } = voice;
  const navigation = useAppNavigation();
  const nameOf = (food: Food): string => food.name[language];
  const withPortion = (food: Food): string =>
    `${nameOf(food)} (${wordGrams(food.lowPortion?.grams ?? 0, food, voice)})`;
  const open = (name: string): void => {
    Keyboard.dismiss();
    navigation.navigate('FoodResult', { name });
  };

  return (
    <FoldingRow
      title={t(`scan.fit.sections.${section}`)}
      preview={capitalised(nameList([...suitable, ...upToAPortion].map(nameOf), voice))}
      onToggle={() => Keyboard.dismiss()}
    >
      <Chips title={t('common.verdicts.suitable')}>
        {suitable.map((food) => (
          <Chip key={food.id} label={capitalised(nameOf(food))} onPress={() => open(nameOf(food))} />
        ))}
      </Chips>
      <Chips title={t('scan.fit.upToAPortion')}>
        {upToAPortion.map((food) => {
          const [name, amount] = [capitalised(nameOf(food)), wordLowGrams(food, voice)];
          return (
            <Chip
              key={food.id}
              label={`${name} · ${amount}`}
              spoken={t('scan.fit.upTo', { food: name, amount })}
              onPress={() => open(withPortion(food))}
            />
          );
        })}
      </Chips>
    </FoldingRow>
  );
}

/** Everyday foods by aisle, for this user's tolerances. */
export const FoodsThatFit = memo(function FoodsThatFit(): ReactElement {
  const { t } = useVoice();
  const levels = useTolerances((state) => state.levels);
  const hasUnset = FODMAP_GROUPS.some((group) => levels[group] === 'unknown');
  return (
    <>
      <RowGroup>
        {foodsThatFit(levels).map((each) => (
          <SectionRow key={each.section} {...each} />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="hint" className="px-1">
        {t('scan.fit.estimate')} {hasUnset && t('scan.fit.notSet')}
      </AppText>
    </>
  );
});
