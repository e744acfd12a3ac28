import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { IconButton } from '../../../components/IconButton';
import { NOTE_TAGS, type NoteTag } from '../../../domain/diary/entries';
import { toggledTag } from '../../../domain/diary/tags';
import { saveSettings, useSettings } from '../../../stores/settings';

interface TagChipsProps {
  chosen: readonly NoteTag[];
  onToggle: (tag: NoteTag) => unknown;
  /** Tags not to offer here. */
  without?: readonly NoteTag[];
  /** Only the chips. */
  brief?: boolean;
  /** Other chips, which come before the tags. */
  children?: ReactNode;
}

/** A chip for each tag, and a way to hide those that don't apply. A chosen tag always shows. */
export function TagChips({ chosen, onToggle, without = [], brief, children }: TagChipsProps): ReactElement {
  const { t } = useTranslation();
  const hidden = useSettings((settings) => settings.hiddenTags) ?? [];
  const [isHiding, setIsHiding] = useState(false);
  const offered = NOTE_TAGS.filter(
    (tag) => chosen.includes(tag) || (!hidden.includes(tag) && !without.includes(tag)),
  );

  const tagChip = (tag: NoteTag): ReactElement => (
    <Chip
      key={tag}
      label={t(`diary.tags.${tag}`)}
      checked={chosen.includes(tag)}
      onPress={() => onToggle(tag)}
    />
  );
  const hidingChip = (tag: NoteTag): ReactElement => (
    <Chip
      key={`hiding ${tag}`}
      icon={hidden.includes(tag) ? 'visibility-off' : 'visibility'}
      label={t(hidden.includes(tag) ? 'diary.tagChoice.show' : 'diary.tagChoice.hide', {
        tag: t(`diary.tags.${tag}`),
      })}
      onPress={() => saveSettings({ hiddenTags: toggledTag(hidden, tag) })}
    />
  );

  if (brief) return <View className="flex-row flex-wrap gap-x-2">{offered.map(tagChip)}</View>;
  return (
    <View>
      <FieldLabel text={t(isHiding ? 'diary.tagChoice.open' : 'diary.tagChoice.title')} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        {!isHiding && children}
        {isHiding ? NOTE_TAGS.map(hidingChip) : offered.map(tagChip)}
        <IconButton
          icon={isHiding ? 'check' : 'tune'}
          label={t(isHiding ? 'common.done' : 'diary.tagChoice.open')}
          onPress={() => setIsHiding(!isHiding)}
        />
      </View>
    </View>
  );
}
