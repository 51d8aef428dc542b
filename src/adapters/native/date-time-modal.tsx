import SystemPicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { fromPickerDate, toPickerDates } from '@/adapters/native/picker-dates';
import { Button } from '@/components/ui/button';
import { SheetHeader } from '@/components/ui/sheet-frame';
import { SUPPORTED_LANGUAGES } from '@/constants/supported-languages';
import { useColors } from '@/hooks/use-colors';
import { useLanguage } from '@/hooks/use-language';

/** iOS's picker. It is in a `Modal` because a `Sheet` would take the wheel's vertical drags. */
export function DateTimeModal(props: DateTimePickerProps): ReactElement {
  const { mode, title, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { scheme } = useColors();
  const { locale } = SUPPORTED_LANGUAGES[useLanguage()];
  const insets = useSafeAreaInsets();
  const pickerDates = toPickerDates(props);
  const [date, setDate] = useState(pickerDates.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1" style={{ backgroundColor: 'rgba(0, 0, 0, 0.55)' }}>
        <Pressable accessible={false} className="flex-1" onPress={onCancel} />
        <View
          className="gap-3 rounded-t-panel bg-card px-5 pt-5"
          style={{ paddingBottom: insets.bottom + 16 }}
          onAccessibilityEscape={onCancel}
        >
          <SheetHeader title={title} onClose={onCancel} />
          <View className="items-center">
            <SystemPicker
              {...pickerDates}
              value={date}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale={locale}
              themeVariant={scheme}
              onValueChange={(_event, pickedDate) => setDate(pickedDate)}
            />
          </View>
          <Button label={t('common.done')} onPress={() => onConfirm(fromPickerDate(mode, date))} />
        </View>
      </View>
    </Modal>
  );
}
