import { router } from 'expo-router';

export function openEditEvent(eventId: string): void {
  router.push({ pathname: '/host', params: { eventId } });
}

export function openHostAgain(eventId: string): void {
  router.push({ pathname: '/host', params: { copyOf: eventId } });
}
