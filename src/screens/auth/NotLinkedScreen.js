import { ROLE_LABELS } from '@mendward/domain';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { NewCompanyForm } from '../../components/auth/NewCompanyForm';
import { AppText, Button, Notice } from '../../components/common';
import { useInvites } from '../../hooks/useInvites';
import { useServices } from '../../hooks/useServices';

export const NotLinkedScreen = ({ user, wasDeactivated }) => {
  const { account } = useServices();
  const invites = useInvites(user.email);
  const [isSettingUp, setIsSettingUp] = useState(false);

  if (isSettingUp) {
    return (
      <AuthFrame title="Set up your company" message="You will be its admin, and can invite your team next.">
        <NewCompanyForm />
        <Button variant="link" label="Back" onPress={() => setIsSettingUp(false)} />
      </AuthFrame>
    );
  }

  const message = wasDeactivated
    ? 'Your access was switched off. Any unsent work stays on this device, and is sent if your access returns.'
    : `You are signed in as ${user.email}.`;
  return (
    <AuthFrame title="Your account is not linked to an organization" message={message}>
      {invites?.map((invite) => (
        <Notice
          key={invite.id}
          icon={MailOpen}
          title={invite.organizationName}
          message={`${ROLE_LABELS[invite.role]} · invited by ${invite.invitedByName}`}
        >
          <Button
            label="Join"
            aria-label={`Join ${invite.organizationName}`}
            onPress={() => account.acceptInvite(invite.id)}
          />
        </Notice>
      ))}
      {invites?.length === 0 && !wasDeactivated && (
        <Notice
          icon={Mail}
          title="No invitation yet"
          message="Ask your service company to invite this address. The invitation will appear here."
        />
      )}
      <AppText variant="detail" tone="textSecondary" isCentered>
        Do you run a service company?
      </AppText>
      <Button variant="secondary" label="Set up your company" onPress={() => setIsSettingUp(true)} />
      <Button variant="link" label="Sign out" onPress={account.signOut} />
    </AuthFrame>
  );
};
