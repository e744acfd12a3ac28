import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type TextStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { LabelMark, LabelReading } from '../../../domain/labels/labelReading';
import { colors, fonts } from '../../../theme/tokens';

const HIGHLIGHTED: TextStyle = {
  fontFamily: fonts.bold,
  color: colors.action,
  backgroundColor: colors.selected,
};

/** Told apart by weight and line, not by colour. */
const MARK_STYLES: Record<LabelMark['kind'], TextStyle> = {
  trigger: HIGHLIGHTED,
  guess: { ...HIGHLIGHTED, textDecorationLine: 'underline' },
  unknown: { color: colors.ink, textDecorationLine: 'underline' },
  leftOut: { color: colors.hint, textDecorationLine: 'line-through' },
};

export const MarkedLabel = memo(function MarkedLabel({ reading }: { reading: LabelReading }): ReactElement {
  const { t } = useTranslation();
  const { text, marks } = reading;
  const kinds = [...new Set(marks.map((mark) => mark.kind))];

  return (
    <>
      <AppText tone="muted" selectable>
        {marks.map(({ kind, start, end }, index) => (
          <Fragment key={start}>
            {text.slice(marks[index - 1]?.end ?? 0, start)}
            <Text style={MARK_STYLES[kind]}>{text.slice(start, end)}</Text>
          </Fragment>
        ))}
        {text.slice(marks.at(-1)?.end ?? 0)}
      </AppText>
      {kinds.some((kind) => kind !== 'trigger') && (
        <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1 border-t border-divider pt-3">
          {kinds.map((kind) => (
            <AppText key={kind} variant="caption" style={MARK_STYLES[kind]}>
              {t(`scan.result.marks.${kind}`)}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
});
