import { getAccessKey } from '@mendward/domain';
import { createContext, use } from 'react';
import { useAccountStore } from '../store/useAccountStore';
import { useSessionStore } from '../store/useSessionStore';

/** Holds `{ session, member }` for the screens of an active member. */
export const SessionContext = createContext(null);

export const useSession = () => use(SessionContext).session;

export const useMember = () => use(SessionContext).member;

/** Returns `{ user, member, isMembershipKnown, isRestored, session }`, any of which may be empty. */
export const useAccount = () => {
  const account = useAccountStore();
  const { isRestored, session } = useSessionStore();
  // A session that is about to end must not be rendered with the membership that replaces its own.
  const isCurrent = account.member !== null && session?.accessKey === getAccessKey(account.member);
  return { ...account, isRestored, session: isCurrent ? session : null };
};

/** Returns `send(definition, payload)`, which resolves once the command is stored on the device. */
export const useSendCommand = () => useSession().sync.send;
