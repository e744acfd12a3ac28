import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';

export const UnmatchedIngredients = memo(function UnmatchedIngredients({
  tokens,
}: {
  tokens: readonly string[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('scan.result.unmatched')}>
      <Card>
        <AppText variant="strong">{tokens.join(', ')}</AppText>
        <AppText tone="muted">{t('scan.result.unmatchedHint')}</AppText>
      </Card>
    </Section>
  );
});
