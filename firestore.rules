rules_version = '2';

// Clients read; the server writes. The one client write is a technician's own location ping.
// Access follows the live membership row rather than token claims, so deactivation is immediate.
// A collection with no match block (signInCodes, rateLimits, crashes) is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMember() {
      return get(/databases/$(database)/documents/memberships/$(request.auth.uid)).data;
    }

    function getTicketPath(ticketId) {
      return /databases/$(database)/documents/tickets/$(ticketId);
    }

    function isMemberOf(orgId) {
      return request.auth != null && getMember().active == true && getMember().orgId == orgId;
    }

    function isManagerOf(orgId) {
      return isMemberOf(orgId) && getMember().role in ['manager', 'admin'];
    }

    function isTechnicianOf(orgId) {
      return isMemberOf(orgId) && getMember().role == 'technician';
    }

    function isStaffOf(orgId, hospitalId) {
      return isMemberOf(orgId) && getMember().role == 'staff' && getMember().hospitalId == hospitalId;
    }

    function canReadHospitalRow(row) {
      return isManagerOf(row.orgId) || isStaffOf(row.orgId, row.hospitalId);
    }

    function isAssignedToCaller(row) {
      return isTechnicianOf(row.orgId) && row.technicianId == request.auth.uid;
    }

    function isOfferedToCaller(ticket) {
      return isTechnicianOf(ticket.orgId) && ticket.status == 'open'
        && ('*' in getMember().regions || ticket.region == '*' || ticket.region in getMember().regions);
    }

    // The app subscribes to a ticket's details while the ticket is still in the outbox and has none.
    function canTechnicianReadDetails(orgId, ticketId) {
      return isTechnicianOf(orgId) && (
        !exists(getTicketPath(ticketId))
        || isAssignedToCaller(get(getTicketPath(ticketId)).data)
        || isOfferedToCaller(get(getTicketPath(ticketId)).data)
      );
    }

    match /organizations/{orgId} {
      allow get: if isMemberOf(orgId);
    }

    match /memberships/{userId} {
      allow get: if isUser(userId);
      allow read: if isManagerOf(resource.data.orgId);
    }

    match /invites/{inviteId} {
      allow read: if isManagerOf(resource.data.orgId);
      allow read: if request.auth != null && request.auth.token.email_verified == true
        && resource.data.email == request.auth.token.email && resource.data.status == 'pending';
    }

    match /hospitals/{hospitalId} {
      allow get: if isStaffOf(resource.data.orgId, hospitalId);
      allow read: if isManagerOf(resource.data.orgId);
    }

    match /machineModels/{modelId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /guides/{guideId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /machines/{machineId} {
      allow read: if canReadHospitalRow(resource.data);
    }

    match /contracts/{contractId} {
      allow read: if canReadHospitalRow(resource.data);
    }

    match /diagnosisLogs/{logId} {
      allow read: if canReadHospitalRow(resource.data);
    }

    match /tickets/{ticketId} {
      allow read: if canReadHospitalRow(resource.data)
        || isAssignedToCaller(resource.data)
        || isOfferedToCaller(resource.data);

      match /events/{eventId} {
        allow read: if canReadHospitalRow(resource.data) || canTechnicianReadDetails(resource.data.orgId, ticketId);
      }
    }

    match /attachments/{attachmentId} {
      allow read: if canReadHospitalRow(resource.data)
        || (isMemberOf(resource.data.orgId) && isUser(resource.data.uploaderId))
        || canTechnicianReadDetails(resource.data.orgId, resource.data.ticketId);
    }

    match /reports/{reportId} {
      allow read: if canReadHospitalRow(resource.data)
        || isAssignedToCaller(resource.data)
        || (resource.data.ticketId is string && canTechnicianReadDetails(resource.data.orgId, resource.data.ticketId));
    }

    match /visits/{visitId} {
      allow read: if canReadHospitalRow(resource.data) || isAssignedToCaller(resource.data);
    }

    // Staff who move to another hospital lose the notifications about the previous one.
    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId) && isMemberOf(resource.data.orgId)
        && (getMember().role != 'staff' || getMember().hospitalId == resource.data.hospitalId);
    }

    match /receipts/{receiptId} {
      allow read: if isUser(resource.data.userId) && getMember().active == true;
    }

    match /figures/{figureId} {
      allow read: if isManagerOf(resource.data.orgId);
    }

    // No client reads a position: the server turns pings into an ETA.
    match /locationPings/{pingId} {
      function hasPingShape(ping) {
        return ping.keys().hasOnly(['id', 'orgId', 'ticketId', 'technicianId', 'lat', 'lng', 'at', 'expiresAt'])
          && ping.id == pingId
          && ping.lat is number && math.abs(ping.lat) <= 90
          && ping.lng is number && math.abs(ping.lng) <= 180
          && ping.expiresAt is timestamp && ping.expiresAt <= request.time + duration.value(25, 'h');
      }

      function isFresh(ping) {
        return ping.at is int && math.abs(request.time.toMillis() - ping.at) <= 2 * 60 * 1000;
      }

      function isCallerTravellingTo(ticket, orgId) {
        return ticket.orgId == orgId && ticket.status == 'en_route' && isAssignedToCaller(ticket);
      }

      allow create: if isAssignedToCaller(request.resource.data)
        && hasPingShape(request.resource.data)
        && isFresh(request.resource.data)
        && isCallerTravellingTo(get(getTicketPath(request.resource.data.ticketId)).data, request.resource.data.orgId);
    }
  }
}
