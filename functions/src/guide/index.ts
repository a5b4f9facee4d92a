import { askGuide, clearGuideHistory } from './ask-guide';
import type { Endpoint } from '../core/context';

export const guideEndpoints: Endpoint[] = [askGuide, clearGuideHistory];
