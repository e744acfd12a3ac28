import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { AddSheet } from '../screens/diary/AddSheet';

const ICONS = {
  Scan: 'qr-code-scanner',
  Diary: 'menu-book',
  Insights: 'insights',
  Profile: 'person',
} as const;

type TabName = keyof typeof ICONS;

export function TabBar({
  state,
  navigation,
  insets,
  rail,
}: BottomTabBarProps & { rail: boolean }): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const openTab = state.routeNames[state.index];
  const slot = `h-tab items-center justify-center ${rail ? '' : 'flex-1'}`;

  const tab = (name: TabName): ReactElement => {
    const selected = name === openTab;
    const tone = selected ? 'action' : 'muted';
    const label = t(`common.tabs.${name}`);
    return (
      <Tappable
        role="tab"
        aria-selected={selected}
        label={label}
        onPress={() => navigation.navigate(name)}
        className={`${slot} gap-1`}
      >
        <View className={`rounded-full px-4 py-1 ${selected ? 'bg-selected' : 'bg-transparent'}`}>
          <Icon name={ICONS[name]} size={22} tone={tone} />
        </View>
        <AppText
          variant="label"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      </Tappable>
    );
  };

  // A tab list may hold only tabs, so the "+" stands between two of them.
  const half = rail ? '' : 'flex-[2] flex-row';
  return (
    <View
      className={`border-divider bg-card ${rail ? 'w-24 justify-center border-r' : 'flex-row border-t'}`}
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className={half}>
        {tab('Scan')}
        {tab('Diary')}
      </View>
      <Tappable label={t('common.tabs.add')} onPress={() => setAdding(true)} className={slot}>
        <View className="h-14 w-14 items-center justify-center rounded-full bg-action">
          <Icon name="add" size={28} tone="onAction" />
        </View>
      </Tappable>
      <View role="tablist" className={half}>
        {tab('Insights')}
        {tab('Profile')}
      </View>
      {adding && <AddSheet onDiaryTab={openTab === 'Diary'} onClose={() => setAdding(false)} />}
    </View>
  );
}
