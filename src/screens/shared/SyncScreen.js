import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { LiveList, Notice, Page, Section } from '../../components/common';
import { AttachmentGrid } from '../../components/media/AttachmentGrid';
import { OutboxEntryCard } from '../../components/sync/OutboxEntryCard';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export const SyncScreen = () => {
  const status = useSyncStatus();
  const rows = [...status.refusedEntries, ...status.unsentEntries].map((entry) => ({ id: entry.command.id, entry }));
  const uploads = [...status.failedUploads, ...status.pendingUploads];

  const header = (
    <>
      {status.isOffline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title="You are offline"
          message="Everything here is safe on this device, and is sent in order when you have signal."
        />
      )}
      {uploads.length > 0 && (
        <Section title="Photos and videos">
          <AttachmentGrid attachments={uploads} />
        </Section>
      )}
    </>
  );
  return (
    <Page title="Waiting to send" isList>
      <LiveList
        source={{ rows }}
        header={header}
        empty={uploads.length > 0 ? 'Everything else has been sent.' : 'All your changes have been sent.'}
        emptyIcon={CloudCheck}
        renderRow={({ entry }) => (
          <OutboxEntryCard entry={entry} onRetry={status.retryEntry} onDismiss={status.dismissEntry} />
        )}
      />
    </Page>
  );
};
