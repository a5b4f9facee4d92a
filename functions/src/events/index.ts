import type { Endpoint } from '../core/context';

export const eventEndpoints: Endpoint[] = [];
