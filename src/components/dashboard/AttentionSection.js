import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useAttentionItems } from '../../hooks/useDashboard';
import { Button, InlineList, Section } from '../common';
import { AttentionCard } from './AttentionCard';

export const ATTENTION_LIST_PROPS = {
  empty: 'Nothing needs you right now.',
  emptyIcon: CircleCheck,
  renderRow: (item) => <AttentionCard item={item} />,
};

export const AttentionSection = ({ maxCount }) => {
  const navigation = useNavigation();
  const { rows } = useAttentionItems();
  const action = rows.length > maxCount && (
    <Button variant="link" label={`See all ${rows.length}`} onPress={() => navigation.navigate('Attention')} />
  );
  return (
    <Section title="Needs attention" action={action}>
      <InlineList source={{ rows: rows.slice(0, maxCount) }} {...ATTENTION_LIST_PROPS} />
    </Section>
  );
};
