import { LiveList, Page } from '../../components/common';
import { ATTENTION_LIST_PROPS } from '../../components/dashboard/AttentionSection';
import { useAttentionItems } from '../../hooks/useDashboard';

export const AttentionScreen = () => (
  <Page title="Needs attention" isList>
    <LiveList source={useAttentionItems()} {...ATTENTION_LIST_PROPS} />
  </Page>
);
