// SKELETON
export type Notifications = object;
