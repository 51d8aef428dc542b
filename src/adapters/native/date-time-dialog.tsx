import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { fromPickerDate, toPickerDates } from '@/adapters/native/picker-dates';

/** Android's picker. The library's component would reopen it whenever a callback prop changes. */
export function DateTimeDialog(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
