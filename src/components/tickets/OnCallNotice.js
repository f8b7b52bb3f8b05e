import Phone from 'lucide-react-native/icons/phone';
import { useOrganization } from '../../hooks/useRows';
import { callPhone } from '../../utils/callPhone';
import { Button, Notice } from '../common';

/** An urgent notice that offers the company's on-call number. */
export const OnCallNotice = (noticeProps) => {
  const phone = useOrganization()?.onCallPhone;
  return (
    <Notice tone="danger" {...noticeProps}>
      {Boolean(phone) && (
        <Button variant="danger" icon={Phone} label={`On call: ${phone}`} onPress={() => callPhone(phone)} />
      )}
    </Notice>
  );
};
