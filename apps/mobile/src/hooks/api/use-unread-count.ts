export const useUnreadCount = (): number => 0
