export function useTimerNotifications(): void {}
