import accounts from './accounts.json';
import common from './common.json';
import eventDetail from './event-detail.json';
import guide from './guide.json';
import hosting from './hosting.json';
import map from './map.json';
import notifications from './notifications.json';
import photos from './photos.json';
import places from './places.json';
import safety from './safety.json';
import walks from './walks.json';

export const translations = {
  ...common,
  ...map,
  ...accounts,
  ...photos,
  ...hosting,
  ...eventDetail,
  ...notifications,
  ...places,
  ...guide,
  ...walks,
  ...safety,
  errors: {
    ...common.errors,
    ...map.errors,
    ...accounts.errors,
    ...photos.errors,
    ...hosting.errors,
    ...eventDetail.errors,
    ...notifications.errors,
    ...places.errors,
    ...guide.errors,
    ...walks.errors,
    ...safety.errors,
  },
};
