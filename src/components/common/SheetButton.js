import { useState } from 'react';
import { Button } from './Button';

/** A control that opens the sheet which `renderSheet(onClose)` returns. */
export const SheetButton = ({ renderSheet, control: Control = Button, ...controlProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Control onPress={() => setIsOpen(true)} {...controlProps} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
};
