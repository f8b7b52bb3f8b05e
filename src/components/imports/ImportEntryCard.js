import { AppText, RowCard } from '../common';
import { describeChanges, getEntryCardProps } from './importPresenter';

const renderMessages = (messages, tone) =>
  messages.map((message) => (
    <AppText key={message} variant="label" tone={tone}>
      {message}
    </AppText>
  ));

export const ImportEntryCard = ({ kind, entry }) => {
  const { title, detail } = getEntryCardProps(kind, entry);
  return (
    <RowCard title={title || 'No name'} detail={detail} pills={[{ label: `Line ${entry.line}` }]}>
      {entry.action === 'change' && renderMessages(describeChanges(kind, entry), 'primary')}
      {renderMessages(entry.errors, 'danger')}
      {renderMessages(entry.warnings, 'warning')}
    </RowCard>
  );
};
