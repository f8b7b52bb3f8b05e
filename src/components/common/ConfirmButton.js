import { useState } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** A button that asks in a sheet before it calls `onConfirm`. */
export const ConfirmButton = ({ title, message, confirmLabel, onConfirm, variant = 'danger', ...buttonProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const confirm = async () => {
    await onConfirm();
    setIsOpen(false);
  };

  return (
    <>
      <Button variant={variant} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <AppText tone="textSecondary">{message}</AppText>
          <Button label={confirmLabel} onPress={confirm} />
        </Sheet>
      )}
    </>
  );
};
