import type { Endpoint } from '../core/context';

export const attendanceEndpoints: Endpoint[] = [];
