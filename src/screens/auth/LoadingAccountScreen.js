import { ActivityIndicator } from 'react-native';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { Button } from '../../components/common';
import { useServices } from '../../hooks/useServices';

export const LoadingAccountScreen = () => (
  <AuthFrame title="Opening your account" message="This needs signal once. It carries on by itself when you have some.">
    <ActivityIndicator size="large" aria-label="Loading" />
    <Button variant="link" label="Sign out" onPress={useServices().account.signOut} />
  </AuthFrame>
);
