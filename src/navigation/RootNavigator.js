import { useMemo } from 'react';
import { SessionContext, useAccount } from '../hooks/useSession';
import { LoadingAccountScreen } from '../screens/auth/LoadingAccountScreen';
import { NotLinkedScreen } from '../screens/auth/NotLinkedScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { MANAGER_ROUTES } from './managerRoutes';
import { RoleNavigator } from './RoleNavigator';
import { STAFF_ROUTES } from './staffRoutes';
import { TECHNICIAN_ROUTES } from './technicianRoutes';

const ROUTES_BY_ROLE = {
  staff: STAFF_ROUTES,
  technician: TECHNICIAN_ROUTES,
  manager: MANAGER_ROUTES,
  admin: MANAGER_ROUTES,
};

export const RootNavigator = ({ SignInFooter }) => {
  const { isRestored, user, member, isMembershipKnown, session } = useAccount();
  const sessionValue = useMemo(() => ({ session, member }), [session, member]);

  if (!isRestored) return null;
  if (!user) return <SignInScreen Footer={SignInFooter} />;
  if (isMembershipKnown && !member?.active) return <NotLinkedScreen user={user} wasDeactivated={Boolean(member)} />;
  if (!session) return <LoadingAccountScreen />;

  return (
    <SessionContext value={sessionValue}>
      <RoleNavigator routes={ROUTES_BY_ROLE[member.role]} />
    </SessionContext>
  );
};
