import { getAccessKey } from '@mendward/domain';
import pLimit from 'p-limit';
import { deviceStorage } from '../store/deviceStorage';
import { useAccountStore } from '../store/useAccountStore';
import { usePreferencesStore } from '../store/usePreferencesStore';
import { useSessionStore } from '../store/useSessionStore';
import { createSaveScheduler } from '../utils/createSaveScheduler';
import { callServer } from './callService';
import { eraseOtherCaches } from './sync/cachePersistence';

const RESUBSCRIBE_DELAY_MS = 5000;

/** Follows the signed-in user and their membership, and keeps one session running for an active member. */
export const createAccountService = ({ api, reportError, startSession }) => {
  const runExclusive = pLimit(1);
  let unsubscribeFromMembership = () => {};

  const reconcileSession = () =>
    runExclusive(async () => {
      const { member } = useAccountStore.getState();
      const { session } = useSessionStore.getState();
      const accessKey = member?.active ? getAccessKey(member) : undefined;
      if (session?.accessKey === accessKey) return;

      useSessionStore.setState({ session: null });
      await session?.end().catch((error) => reportError(error, 'endSession'));
      if (accessKey) useSessionStore.setState({ session: await startSession(member) });
    });

  // Every `setState` writes the whole account, so an empty one retries a write that failed.
  const saveScheduler = createSaveScheduler({
    save: () => useAccountStore.setState({}),
    onError: (error) => reportError(error, 'saveAccount'),
  });

  const updateAccount = (fields) =>
    Promise.all([useAccountStore.setState(fields).catch(saveScheduler.schedule), reconcileSession()]).catch((error) =>
      reportError(error, 'updateAccount'),
    );

  const subscribeToMembership = () => {
    unsubscribeFromMembership();
    const { user } = useAccountStore.getState();
    if (!user) return;

    unsubscribeFromMembership = api.subscribeToQuery(
      { collection: 'memberships', id: user.id },
      ({ rows, isCurrent }) => {
        // A membership is deactivated, never deleted, so an empty snapshot does not replace a known one.
        if (isCurrent) updateAccount({ member: rows[0] ?? useAccountStore.getState().member, isMembershipKnown: true });
      },
      () => setTimeout(subscribeToMembership, RESUBSCRIBE_DELAY_MS),
    );
  };

  const setUser = async (user) => {
    if (useAccountStore.getState().isSigningOut) return;
    unsubscribeFromMembership();
    if (user?.id !== useAccountStore.getState().user?.id)
      await updateAccount({ user, member: null, isMembershipKnown: false });
    subscribeToMembership();
  };

  const signOut = async () => {
    // The session ends first, so that no listener outlives the credentials it was authorized with.
    unsubscribeFromMembership();
    await updateAccount({ user: null, member: null, isMembershipKnown: false, isSigningOut: true });
    await api.signOut();
    await updateAccount({ isSigningOut: false });
  };

  // A kill during sign-out, or on losing access, can leave the credentials or the cache behind.
  const finishInterruptedSignOut = async () => {
    const { isSigningOut, member } = useAccountStore.getState();
    if (isSigningOut) await signOut();
    await runExclusive(() => eraseOtherCaches(deviceStorage, member?.active ? member.id : null));
  };

  const restoreAccount = async () => {
    await Promise.all([useAccountStore.persist.rehydrate(), usePreferencesStore.persist.rehydrate()]);
    await reconcileSession().catch((error) => reportError(error, 'restoreSession'));
    useSessionStore.setState({ isRestored: true });
    await finishInterruptedSignOut().catch((error) => reportError(error, 'finishSignOut'));
    api.subscribeToUser(setUser);
  };

  const joinOrganization = async (functionName, input) => {
    const { member } = await callServer(api, functionName, input);
    // The user may have signed out while the call was in flight.
    if (member.id === useAccountStore.getState().user?.id) await updateAccount({ member, isMembershipKnown: true });
  };

  return {
    /** Resolves once the saved account, and its session if it has one, have loaded. */
    restored: restoreAccount(),
    requestCode: (email) => callServer(api, 'requestCode', { email }),
    verifyCode: async (email, code) => {
      const { token } = await callServer(api, 'verifyCode', { email, code });
      await updateAccount({ isSigningOut: false });
      await api.signInWithToken(token);
    },
    createOrganization: (details) => joinOrganization('createOrganization', details),
    acceptInvite: (inviteId) => joinOrganization('acceptInvite', { inviteId }),
    signOut,
  };
};
