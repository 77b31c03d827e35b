export { NotificationsScreen } from './NotificationsScreen';
export { useUnreadCount } from './queries';
export { UnreadBadge } from './UnreadBadge';
export { useUnreadCountSocket } from './use-unread-count-socket';
