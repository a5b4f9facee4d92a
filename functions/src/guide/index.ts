import type { Endpoint } from '../core/context';

export const guideEndpoints: Endpoint[] = [];
