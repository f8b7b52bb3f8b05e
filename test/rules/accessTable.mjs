const ORG = { orgId: 'org' };
const HOSPITAL = { ...ORG, hospitalId: 'north' };

const MEMBER_FIELDS = {
  staff: { role: 'staff', hospitalId: 'north' },
  otherHospitalStaff: { role: 'staff', hospitalId: 'south' },
  technician: { role: 'technician', regions: ['north'] },
  regionTechnician: { role: 'technician', regions: ['north'] },
  otherRegionTechnician: { role: 'technician', regions: ['south'] },
  manager: { role: 'manager' },
  admin: { role: 'admin' },
  otherCompanyAdmin: { role: 'admin', orgId: 'other-org' },
  deactivatedAdmin: { role: 'admin', active: false },
};

export const MEMBERS = Object.fromEntries(
  Object.entries(MEMBER_FIELDS).map(([id, fields]) => [
    id,
    { id, ...ORG, active: true, hospitalId: null, regions: ['*'], ...fields },
  ]),
);
export const CALLERS = ['signedOut', 'noMembership', ...Object.keys(MEMBERS)];

const MANAGERS = ['manager', 'admin'];
const HOSPITAL_READERS = [...MANAGERS, 'staff'];
const JOB_READERS = [...HOSPITAL_READERS, 'technician'];
const OFFER_READERS = [...JOB_READERS, 'regionTechnician'];
const COMPANY = [...OFFER_READERS, 'otherHospitalStaff', 'otherRegionTechnician'];

const defineAccess = (collection, id, fields, readers, listers) => ({
  collection,
  row: { id, ...fields },
  readers,
  listers,
});

/** Who may get each row, and who may list it if that differs. locationPings.test.mjs covers the one client write. */
export const ACCESS_TABLE = [
  defineAccess('organizations', 'org', ORG, COMPANY, []),
  defineAccess('memberships', 'staff', HOSPITAL, HOSPITAL_READERS, MANAGERS),
  defineAccess('memberships', 'deactivatedAdmin', ORG, [...MANAGERS, 'deactivatedAdmin'], MANAGERS),
  defineAccess('invites', 'pending', { ...ORG, email: 'noMembership@example.org', status: 'pending' }, [
    ...MANAGERS,
    'noMembership',
  ]),
  defineAccess('invites', 'withdrawn', { ...ORG, email: 'noMembership@example.org', status: 'withdrawn' }, MANAGERS),
  defineAccess('hospitals', 'north', ORG, HOSPITAL_READERS, MANAGERS),
  defineAccess('machineModels', 'model', ORG, COMPANY),
  defineAccess('guides', 'guide', ORG, COMPANY),
  defineAccess('machines', 'machine', HOSPITAL, HOSPITAL_READERS),
  defineAccess('contracts', 'contract', HOSPITAL, HOSPITAL_READERS),
  defineAccess('diagnosisLogs', 'log', HOSPITAL, HOSPITAL_READERS),
  defineAccess(
    'tickets',
    'assigned',
    { ...HOSPITAL, status: 'assigned', region: 'north', technicianId: 'technician' },
    JOB_READERS,
  ),
  defineAccess(
    'tickets',
    'offered',
    { ...HOSPITAL, status: 'open', region: 'north', technicianId: null },
    OFFER_READERS,
  ),
  defineAccess('tickets', 'regionless', { ...HOSPITAL, status: 'open', region: '*', technicianId: null }, [
    ...OFFER_READERS,
    'otherRegionTechnician',
  ]),
  defineAccess(
    'tickets',
    'cancelled',
    { ...HOSPITAL, status: 'cancelled', region: 'north', technicianId: null },
    HOSPITAL_READERS,
  ),
  defineAccess('events', 'ofJob', { ...HOSPITAL, ticketId: 'assigned' }, JOB_READERS),
  defineAccess('events', 'ofOffer', { ...HOSPITAL, ticketId: 'offered' }, OFFER_READERS),
  defineAccess('attachments', 'ofJob', { ...HOSPITAL, ticketId: 'assigned', uploaderId: 'staff' }, JOB_READERS),
  defineAccess(
    'attachments',
    'ofLostJob',
    { ...HOSPITAL, ticketId: 'assigned', uploaderId: 'regionTechnician' },
    OFFER_READERS,
  ),
  defineAccess('reports', 'ofJob', { ...HOSPITAL, ticketId: 'assigned', technicianId: 'technician' }, JOB_READERS),
  defineAccess('reports', 'ofVisit', { ...HOSPITAL, ticketId: null, technicianId: 'technician' }, JOB_READERS),
  defineAccess('visits', 'visit', { ...HOSPITAL, technicianId: 'technician' }, JOB_READERS),
  defineAccess('notifications', 'own', { ...HOSPITAL, userId: 'staff' }, ['staff']),
  defineAccess('notifications', 'ofFormerHospital', { ...HOSPITAL, userId: 'otherHospitalStaff' }, []),
  defineAccess('notifications', 'ofDeactivated', { ...HOSPITAL, userId: 'deactivatedAdmin' }, []),
  defineAccess('receipts', 'receipt', { ...ORG, userId: 'staff' }, ['staff']),
  defineAccess('figures', 'day', ORG, MANAGERS),
  defineAccess('locationPings', 'ping', { ...ORG, ticketId: 'assigned', technicianId: 'technician' }, []),
  defineAccess('signInCodes', 'code', ORG, []),
  defineAccess('rateLimits', 'limit', ORG, []),
  defineAccess('crashes', 'crash', { ...ORG, userId: 'admin' }, []),
];
