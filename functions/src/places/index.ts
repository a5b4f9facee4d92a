import type { Endpoint } from '../core/context';

export const placeEndpoints: Endpoint[] = [];
