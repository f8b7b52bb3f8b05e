import { useNavigation } from '@react-navigation/native';
import { AddButton } from '../common';

export const LogTicketButton = () => {
  const navigation = useNavigation();
  return <AddButton label="Log a ticket" onPress={() => navigation.navigate('NewTicket')} />;
};
