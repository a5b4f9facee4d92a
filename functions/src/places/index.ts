import { addPlace, editPlace, setPlaceRemoved } from './catalog';
import { countRecentCheckIns, createCheckIn } from './check-ins';
import { approveSuggestion, rejectSuggestion } from './decide-suggestion';
import { deleteReview, saveReview } from './reviews';
import { suggestCorrection, suggestPlace } from './suggest';
import type { Endpoint } from '../core/context';

export const placeEndpoints: Endpoint[] = [
  saveReview,
  deleteReview,
  createCheckIn,
  countRecentCheckIns,
  addPlace,
  editPlace,
  setPlaceRemoved,
  suggestPlace,
  suggestCorrection,
  approveSuggestion,
  rejectSuggestion,
];
