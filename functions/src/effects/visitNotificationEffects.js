import {
  createNotificationEffect,
  findAssignedTechnicians,
  findHospitalStaff,
  findManagers,
  findPreviousTechnicians,
} from '../services/notificationService.js';

const describeVisit = (visit) => ({
  body: `${visit.ticketId ? 'Repair' : 'Maintenance'} at ${visit.hospital.name}`,
  hospitalId: visit.hospitalId,
  visitId: visit.id,
});

// A repair visit changes hands with its ticket, which sends its own notifications.
const isReassigned = (before, after) => after.ticketId === null && before.technicianId !== after.technicianId;
const isMoved = (before, after) => before.plannedStart !== after.plannedStart;
const isApproved = (before, after) =>
  before.rescheduleRequest?.proposedStart === after.plannedStart && !after.rescheduleRequest;
const isRequested = (before, after) =>
  after.rescheduleRequest !== null && after.rescheduleRequest.proposedStart !== before.rescheduleRequest?.proposedStart;
const isDeclined = (before, after) =>
  before.rescheduleRequest !== null &&
  !after.rescheduleRequest &&
  before.technicianId === after.technicianId &&
  !isMoved(before, after) &&
  !isApproved(before, after);

const RULES = [
  { when: isReassigned, to: [findAssignedTechnicians], getTitle: () => 'New visit in your schedule' },
  { when: isReassigned, to: [findPreviousTechnicians], getTitle: () => 'A visit was taken off your schedule' },
  { when: isRequested, to: [findManagers], getTitle: ({ technician }) => `${technician.name} asks to reschedule` },
  { when: isApproved, to: [findAssignedTechnicians], getTitle: () => 'Reschedule approved' },
  { when: isDeclined, to: [findAssignedTechnicians], getTitle: () => 'Reschedule declined' },
  {
    when: (before, after) => isMoved(before, after) && !isApproved(before, after),
    to: [findAssignedTechnicians],
    getTitle: () => 'Visit moved',
  },
  { when: isMoved, to: [findHospitalStaff], getTitle: () => 'Visit moved' },
];

export const visitNotificationEffects = [{ collection: 'visits', run: createNotificationEffect(RULES, describeVisit) }];
