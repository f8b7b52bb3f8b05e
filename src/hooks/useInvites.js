import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns the pending invitations addressed to `email`, live, or null until the server has answered. */
export const useInvites = (email) => {
  const { api, reportError } = useServices();
  const [invites, setInvites] = useState(null);

  useEffect(() => {
    const query = {
      collection: 'invites',
      where: [
        ['email', '==', email],
        ['status', '==', 'pending'],
      ],
    };
    return api.subscribeToQuery(
      query,
      ({ rows, isCurrent }) => isCurrent && setInvites(rows),
      (error) => reportError(error, 'listen:invites'),
    );
  }, [api, email, reportError]);
  return invites;
};
