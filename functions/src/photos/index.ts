import type { Endpoint } from '../core/context';

export const photoEndpoints: Endpoint[] = [];
