export const PARK_CLASSES = ['park', 'pitch', 'grass', 'wood', 'cemetery'];
export const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
