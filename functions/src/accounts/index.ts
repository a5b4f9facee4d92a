import type { Endpoint } from '../core/context';

export const accountEndpoints: Endpoint[] = [];
