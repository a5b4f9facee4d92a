import type { Endpoint } from '../core/context';

export const safetyEndpoints: Endpoint[] = [];
