import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { formatDate, formatTime } from '../../utils/format';
import { AppIcon, AppText } from './AppText';
import { Button } from './Button';
import { useControlStyles } from './FieldFrame';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const MODES = {
  date: { icon: Calendar, pattern: 'yyyy-MM-dd', format: formatDate, toDate: (value) => new Date(`${value}T12:00`) },
  time: { icon: Clock, pattern: 'HH:mm', format: formatTime, toDate: (value) => new Date(`2000-01-01T${value}`) },
};

// On iOS the picker is a view, which needs a sheet. Android has a dialog of its own.
const IosPickerSheet = ({ label, mode, initialDate, onPick, onClose }) => {
  const { isDark } = useTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
        onValueChange={(_, picked) => setDate(picked)}
      />
      <Button label="Done" onPress={() => onPick(date)} />
    </Sheet>
  );
};

export const DateInput = ({ label, mode, value, onChange, isInvalid }) => {
  const controlStyles = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, pattern, format, toDate } = MODES[mode];
  const text = value ? format(toDate(value)) : `Choose a ${mode}`;

  const pickDate = (date) => {
    setIsOpen(false);
    onChange(lightFormat(date, pattern));
  };

  const getInitialDate = () => (value ? toDate(value) : new Date());
  const openPicker = () => {
    if (Platform.OS === 'ios') setIsOpen(true);
    else DateTimePickerAndroid.open({ mode, value: getInitialDate(), onValueChange: (_, date) => pickDate(date) });
  };

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        style={[controlStyles.box, controlStyles.row, isInvalid && controlStyles.invalid]}
      >
        <AppText tone={value ? 'text' : 'textQuiet'}>{text}</AppText>
        <AppIcon icon={icon} tone="textQuiet" />
      </Touchable>
      {isOpen && (
        <IosPickerSheet
          label={label}
          mode={mode}
          initialDate={getInitialDate()}
          onPick={pickDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
