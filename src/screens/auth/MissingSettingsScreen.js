import { AuthFrame } from '../../components/auth/AuthFrame';
import { AppText } from '../../components/common';

export const MissingSettingsScreen = ({ names }) => (
  <AuthFrame
    title="This build has no server"
    message="Set these environment variables from your Firebase project, then build again."
  >
    {names.map((name) => (
      <AppText key={name} variant="caption" tone="warning" selectable>
        {name}
      </AppText>
    ))}
  </AuthFrame>
);
