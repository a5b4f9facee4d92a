import { DAY_MS, HOUR_MS, SECOND_MS } from '../time/durations';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Each limit has a message named `limit_<name>` among the locale's errors. */
export const RATE_LIMITS = {
  sms_resend: { maxCount: 1, windowMs: 30 * SECOND_MS },
  sms_per_number: { maxCount: 5, windowMs: HOUR_MS },
  sms_per_address: { maxCount: 20, windowMs: HOUR_MS },
  sms_total: { maxCount: 1000, windowMs: DAY_MS },
  event_submissions: { maxCount: 20, windowMs: DAY_MS },
  comments: { maxCount: 60, windowMs: HOUR_MS },
  photos: { maxCount: 100, windowMs: DAY_MS },
  reports: { maxCount: 30, windowMs: DAY_MS },
  guide_questions: { maxCount: 120, windowMs: HOUR_MS },
  place_suggestions: { maxCount: 20, windowMs: DAY_MS },
  token_releases: { maxCount: 60, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
