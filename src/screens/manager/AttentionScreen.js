import CircleCheck from 'lucide-react-native/icons/circle-check';
import { LiveList, Page } from '../../components/common';
import { AttentionCard } from '../../components/dashboard/AttentionCard';
import { useAttentionItems } from '../../hooks/useDashboard';

export const AttentionScreen = () => (
  <Page title="Needs attention" isList>
    <LiveList
      source={useAttentionItems()}
      empty="Nothing needs you right now."
      emptyIcon={CircleCheck}
      renderRow={(item) => <AttentionCard item={item} />}
    />
  </Page>
);
