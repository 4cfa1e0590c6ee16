// A browser can't show a reminder once its page is closed.
export const NotificationService = null;
