import type { Endpoint } from '../core/context';
import { askGuide, clearGuideHistory } from './ask-guide';

export const guideEndpoints: Endpoint[] = [askGuide, clearGuideHistory];
