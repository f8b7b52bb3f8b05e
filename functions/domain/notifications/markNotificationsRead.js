import { z } from 'zod';
import { ROLES } from '../access/roles.js';
import { NOTIFICATION_LIMIT } from '../access/standingQueries.js';
import { NOT_FOUND, putRow, readRequired } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';

export const markNotificationsRead = {
  type: 'notification.markRead',
  label: 'Mark as read',
  roles: ROLES,
  schema: z.object({ notificationIds: z.array(idSchema).min(1).max(NOTIFICATION_LIMIT) }),
  reads: { notifications: readRequired('notifications', ({ payload }) => payload.notificationIds) },
  decide: ({ notifications, actor }) => {
    if (notifications.some((notification) => notification.userId !== actor.id)) return NOT_FOUND;
    return notifications.map((notification) => putRow('notifications', { ...notification, read: true }));
  },
};
