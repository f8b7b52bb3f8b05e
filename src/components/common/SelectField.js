import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { AppIcon, AppText } from './AppText';
import { FieldFrame, useControlStyles } from './FieldFrame';
import { Stack } from './Layout';
import { PickerSheet } from './PickerSheet';
import { Touchable } from './Touchable';

/** Selects the id of one row. `sheetProps` are those of `PickerSheet`. */
export const SelectField = ({ label, hint, error, placeholder, value, onChange, ...sheetProps }) => {
  const controlStyles = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedRow = sheetProps.source.rows.find((row) => row.id === value);
  const { title = placeholder, detail } = selectedRow ? sheetProps.presenter.getCardProps(selectedRow) : {};

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${title}`}
        onPress={() => setIsOpen(true)}
        style={[controlStyles.box, controlStyles.row, error && controlStyles.invalid]}
      >
        <Stack gap="none" isFlexible>
          <AppText tone={selectedRow ? 'text' : 'textQuiet'}>{title}</AppText>
          {Boolean(detail) && (
            <AppText variant="detail" tone="textQuiet">
              {detail}
            </AppText>
          )}
        </Stack>
        <AppIcon icon={ChevronDown} tone="textQuiet" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={label}
          onSelect={(row) => onChange(row.id)}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </FieldFrame>
  );
};
