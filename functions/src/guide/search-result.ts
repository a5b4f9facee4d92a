import type { SearchOutcome } from '@/domain/guide/reply-text';
import type { GuideSearch } from '@/domain/guide/schemas';

export interface SearchResult {
  /** The search as it ran; an urgent one can have a wider radius than was planned. */
  search: GuideSearch;
  ids: string[];
  outcome: SearchOutcome;
}
