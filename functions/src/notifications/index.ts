import type { Endpoint } from '../core/context';

export const notificationEndpoints: Endpoint[] = [];
