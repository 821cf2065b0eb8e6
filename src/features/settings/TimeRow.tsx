import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { useTheme } from '@/core/theme/theme';

/** `time` is "HH:MM". */
type TimeRowProps = { title: string; time: string; onChange: (time: string) => void };

/** The day is fixed, because today may lack the hour that daylight saving time skips. */
function convertTimeToDate(time: string): Date {
  return new Date(`2020-01-15T${time}`);
}

export function TimeRow({ title, time, onChange }: TimeRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [wheelDate, setWheelDate] = useState(() => convertTimeToDate(time));

  function confirmTime(date: Date): void {
    setIsOpen(false);
    onChange(format(date, 'HH:mm'));
  }

  function openPicker(): void {
    const value = convertTimeToDate(time);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'time',
        value,
        is24Hour: true,
        onValueChange: (_event, date) => confirmTime(date),
      });
    } else {
      setWheelDate(value);
      setIsOpen(true);
    }
  }

  return (
    <>
      <ListRow
        title={title}
        onPress={openPicker}
        trailing={
          <Row>
            <AppText>{time}</AppText>
            <Icon icon={ChevronRight} color="foregroundMuted" />
          </Row>
        }
      />
      <Dialog visible={isOpen} title={title} onDismiss={() => setIsOpen(false)}>
        <DateTimePicker
          testID="time-wheel"
          mode="time"
          display="spinner"
          value={wheelDate}
          textColor={colors.foreground}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setWheelDate(date)}
          style={{ alignSelf: 'center' }}
        />
        <Button label={commonStrings.done} onPress={() => confirmTime(wheelDate)} />
      </Dialog>
    </>
  );
}
