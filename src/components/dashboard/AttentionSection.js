import { useNavigation } from '@react-navigation/native';
import { useAttentionItems } from '../../hooks/useDashboard';
import { Button, InlineList, Section } from '../common';
import { AttentionCard } from './AttentionCard';

export const AttentionSection = ({ maxCount }) => {
  const navigation = useNavigation();
  const { rows } = useAttentionItems();
  if (rows.length === 0) return null;

  const action = rows.length > maxCount && (
    <Button variant="link" label={`See all ${rows.length}`} onPress={() => navigation.navigate('Attention')} />
  );
  return (
    <Section title="Needs attention" action={action}>
      <InlineList source={{ rows: rows.slice(0, maxCount) }} renderRow={(item) => <AttentionCard item={item} />} />
    </Section>
  );
};
