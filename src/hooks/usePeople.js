import { isAway, isTechnicianOut, isUnfinished } from '@mendward/domain';
import { useMemo } from 'react';
import { useRowGroups } from './useRowGroups';
import { useRows, useRowsById } from './useRows';
import { useToday } from './useToday';

/**
 * Returns a source of the company's members and pending invitations (`isInvite`). Each row also has `hospitalName`,
 * `isAway`, its unfinished `jobs`, and the `currentJob` that the technician is out on, if any.
 */
export const usePeople = () => {
  const members = useRows('memberships');
  const invites = useRows('invites').rows;
  const hospitalsById = useRowsById('hospitals');
  const getTickets = useRowGroups('tickets', 'technicianId');
  const today = useToday();

  const rows = useMemo(
    () =>
      [...members.rows, ...invites.filter(({ status }) => status === 'pending')].map((person) => ({
        ...person,
        isInvite: person.status === 'pending',
        hospitalName: hospitalsById.get(person.hospitalId)?.name,
        isAway: isAway(person, today),
        jobs: getTickets(person.id).filter(isUnfinished),
        currentJob: getTickets(person.id).find(isTechnicianOut),
      })),
    [members.rows, invites, hospitalsById, getTickets, today],
  );
  return { ...members, rows };
};
