export const DEMO_POSITIONS = {
  'Lincoln Park': { lat: 41.9205, lng: -87.6505 },
  'Oz Park': { lat: 41.9206, lng: -87.6456 },
  Bristol: { lat: 51.4545, lng: -2.5879 },
  Brisbane: { lat: -27.4679, lng: 153.0281 },
};
