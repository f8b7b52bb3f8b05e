import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetButton } from './SheetButton';

/** A button that asks in a sheet before it calls `onConfirm`. With `blocker`, a refusal, it explains that instead. */
export const ConfirmButton = ({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  onConfirm,
  blocker,
  ...buttonProps
}) => {
  const renderSheet = (onClose) => {
    const confirm = async () => {
      await onConfirm();
      onClose();
    };
    return (
      <Sheet title={title} onClose={onClose}>
        <AppText tone="textSecondary">{blocker ? blocker.refusal.message : message}</AppText>
        {!blocker && <Button variant={confirmVariant} label={confirmLabel} onPress={confirm} />}
      </Sheet>
    );
  };
  return <SheetButton variant="danger" renderSheet={renderSheet} {...buttonProps} />;
};
