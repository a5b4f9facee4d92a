export type NotificationsAdapter = object;
