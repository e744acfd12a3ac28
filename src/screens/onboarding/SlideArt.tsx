import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { VerdictBadge } from '../../components/VerdictBadge';

export type Slide = 'verdict' | 'teach' | 'diary';

const BAR_WIDTHS = [3, 2, 5, 2, 3, 6, 2, 2, 4, 2, 5, 3];
const LINE_WIDTHS = [72, 60, 68, 40];
const DAY_HEIGHTS = [28, 22, 84, 36, 20, 96, 30];
const BAD_DAY_FROM = 60;

const PICTURES: Record<Slide, () => ReactElement> = {
  verdict: () => (
    <View className="gap-3">
      <VerdictBadge size="large" verdict="suitable" />
      <VerdictBadge size="large" verdict="caution" />
      <VerdictBadge size="large" verdict="unsuitable" />
    </View>
  ),
  teach: () => (
    <View className="flex-row items-center gap-2">
      <View className="h-28 w-24 justify-center gap-2.5 rounded-entry bg-field px-3">
        {LINE_WIDTHS.map((width) => (
          <View key={width} className="h-1.5 rounded-full bg-outline" style={{ width }} />
        ))}
      </View>
      <Icon name="link" size={28} />
      <View className="h-28 w-24 flex-row items-center justify-center gap-[3px] rounded-entry bg-ink">
        {BAR_WIDTHS.map((width, index) => (
          <View key={index} className="h-14 bg-onAction" style={{ width }} />
        ))}
      </View>
    </View>
  ),
  diary: () => (
    <View className="flex-row items-end gap-3">
      {DAY_HEIGHTS.map((height) => (
        <View key={height} className="items-center gap-2">
          <View
            className="w-5 rounded-full bg-symptom"
            style={{ height, opacity: height > BAD_DAY_FROM ? 1 : 0.45 }}
          />
          <Icon
            name={height > BAD_DAY_FROM ? 'soup-kitchen' : 'restaurant'}
            tone={height > BAD_DAY_FROM ? 'action' : 'outline'}
          />
        </View>
      ))}
    </View>
  ),
};

export function SlideArt({ slide }: { slide: Slide }): ReactElement {
  const Picture = PICTURES[slide];
  return (
    <View aria-hidden className="h-[45%] min-h-48 items-center justify-center rounded-card bg-card p-3">
      <Picture />
    </View>
  );
}
