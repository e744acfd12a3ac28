import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useVoice } from '../../hooks/useVoice';
import { colors } from '../../theme/tokens';
import { Button } from '../Button';
import { ClockButton } from './ClockButton';
import { nativePicker, type ClockPickerProps } from './clockValues';

/** Both have the 24-hour clock and start the week on Monday, as the Diary does. */
const LOCALES = { en: 'en_GB', nl: 'nl_NL' };

/**
 * The picker of iOS is a view that reports every turn of its wheel, so a value counts only on Done. It is not in
 * a `Sheet`, which would take the wheel's drag for its own.
 */
export function ClockPicker(props: ClockPickerProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useVoice();
  const insets = useSafeAreaInsets();
  const [pending, setPending] = useState<number | null>(null);
  const { options, valueOf } = nativePicker({ ...props, value: pending ?? props.value });

  const open = (): void => {
    Keyboard.dismiss();
    setPending(props.value);
  };
  const close = (): void => setPending(null);

  return (
    <>
      <ClockButton {...props} onPress={open} />
      {pending !== null && (
        <Modal transparent onRequestClose={close}>
          <Pressable accessible={false} onPress={close} className="flex-1 bg-scrim/60" />
          <View className="items-center bg-card pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
            <DateTimePicker
              {...options}
              testID="ios-picker"
              aria-label={props.label}
              display={options.mode === 'date' ? 'inline' : 'spinner'}
              locale={LOCALES[language]}
              themeVariant="dark"
              accentColor={colors.outline}
              onValueChange={(_event, picked) => setPending(valueOf(picked))}
            />
            <View className="w-full max-w-sm flex-row gap-2 px-5">
              <Button variant="tonal" label={t('common.cancel')} onPress={close} className="flex-1" />
              <Button
                label={t('common.done')}
                onPress={() => {
                  close();
                  props.onChange(pending);
                }}
                className="flex-1"
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}
