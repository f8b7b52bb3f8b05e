import PenLine from 'lucide-react-native/icons/pen-line';
import { FieldFrame, FormField, SheetButton } from '../common';
import { SignatureImage } from './SignatureImage';
import { SignatureModal } from './SignatureModal';

const SignatureField = ({ value, onChange, error }) => {
  const renderModal = (onClose) => {
    const saveSignature = (signature) => {
      onChange(signature);
      onClose();
    };
    return <SignatureModal onSign={saveSignature} onClose={onClose} />;
  };

  return (
    <FieldFrame label="Signature" error={error} hint="Leave it empty if nobody is free to sign.">
      <SignatureImage signature={value} />
      <SheetButton variant="secondary" icon={PenLine} label={value ? 'Sign again' : 'Sign'} renderSheet={renderModal} />
    </FieldFrame>
  );
};

export const SignOffFields = ({ form }) => (
  <>
    <FormField form={form} name="signatoryName" label="Hospital signatory" kind="name" />
    <FormField form={form} name="signature" control={SignatureField} />
  </>
);
