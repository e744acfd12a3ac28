import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Verdict } from '../domain/scoring/assessment';
import { colors, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VERDICT_LOOKS: Record<Verdict, { icon: IconName; tone: ColorName }> = {
  suitable: { icon: 'check-circle-outline', tone: 'suitable' },
  caution: { icon: 'warning-amber', tone: 'caution' },
  unsuitable: { icon: 'remove-circle-outline', tone: 'unsuitable' },
  unknown: { icon: 'help-outline', tone: 'muted' },
};

interface VerdictBadgeProps {
  verdict: Verdict;
  /** An uncertain "suitable" is only outlined, so that it never looks like a sure green. */
  uncertain?: boolean;
  size?: 'small' | 'large';
}

export function VerdictBadge({
  verdict,
  uncertain = false,
  size = 'small',
}: VerdictBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = VERDICT_LOOKS[verdict];
  const outlined = verdict === 'unknown' || (verdict === 'suitable' && uncertain);
  const ink = outlined ? tone : 'onAction';
  const large = size === 'large';
  const name = t(`common.verdicts.${verdict}`);

  return (
    <View
      accessible
      role="img"
      aria-label={uncertain && verdict !== 'unknown' ? t('common.uncertainVerdict', { verdict: name }) : name}
      className={`max-w-full flex-row items-center self-start rounded-card ${large ? 'gap-2 border-2 px-4 py-2.5' : 'gap-1 border px-2 py-0.5'}`}
      style={{ borderColor: colors[tone], backgroundColor: outlined ? 'transparent' : colors[tone] }}
    >
      <Icon name={icon} size={large ? 24 : 14} tone={ink} />
      <AppText variant={large ? 'title' : 'label'} tone={ink} className="shrink">
        {name}
      </AppText>
    </View>
  );
}
