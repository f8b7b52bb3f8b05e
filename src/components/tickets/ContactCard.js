import Phone from 'lucide-react-native/icons/phone';
import { callPhone } from '../../utils/callPhone';
import { IconButton, RowCard } from '../common';

/** A person or a place, with a call button if it has a number. */
export const ContactCard = ({ title, phone, ...cardProps }) => (
  <RowCard
    title={title}
    accessory={
      Boolean(phone) && (
        <IconButton icon={Phone} tone="primary" label={`Call ${title}`} onPress={() => callPhone(phone)} />
      )
    }
    {...cardProps}
  />
);
