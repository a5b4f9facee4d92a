import type { PlaceFeature } from '@/domain/places/schemas';

export type ParkRow = [
  name: string,
  lat: number,
  lng: number,
  address: string,
  knownFor?: PlaceFeature[],
];

/** Real public parks. Their hours are not listed, because the seed has no source for them. */
// prettier-ignore
export const PARKS: ParkRow[] = [
  ['Oz Park', 41.9206, -87.6456, '2021 N Burling St, Chicago'],
  ['Lincoln Park', 41.9215, -87.6337, '2045 N Lincoln Park West, Chicago', ['water']],
  ['Wiggly Field', 41.9301, -87.6535, '2645 N Sheffield Ave, Chicago', ['off_lead', 'fenced']],
  ['Jonquil Park', 41.9284, -87.6552, '1001 W Wrightwood Ave, Chicago'],
  ['Wrightwood Park', 41.9282, -87.6667, '2534 N Greenview Ave, Chicago'],
  ['Trebes Park', 41.9227, -87.6577, '2250 N Clifton Ave, Chicago'],
  ['Belmont Harbor Dog Beach', 41.9443, -87.6396, 'Belmont Harbor, Chicago', ['off_lead', 'water']],
  ['Montrose Dog Beach', 41.9688, -87.6421, 'Montrose Beach, Chicago', ['off_lead', 'water', 'fenced']],
  ['Wicker Park', 41.9076, -87.6766, '1425 N Damen Ave, Chicago', ['off_lead', 'fenced']],
  ['Walsh Park', 41.9135, -87.6683, '1722 N Ashland Ave, Chicago', ['off_lead', 'fenced']],
  ['Churchill Field Park', 41.9146, -87.6769, '1825 N Damen Ave, Chicago', ['off_lead', 'fenced']],
  ['Hamlin Park', 41.9369, -87.6797, '3035 N Hoyne Ave, Chicago', ['off_lead', 'fenced']],
  ['Humboldt Park', 41.9057, -87.7012, '1400 N Humboldt Dr, Chicago', ['water']],
  ['Palmer Square Park', 41.9213, -87.7045, '2200 N Kedzie Blvd, Chicago'],
  ['Washington Square Park', 41.8993, -87.6305, '901 N Clark St, Chicago'],
  ['Grant Bark Park', 41.8688, -87.6219, 'S Columbus Dr, Chicago', ['off_lead', 'fenced']],
  ['The Downs', 51.4722, -2.6213, 'Stoke Rd, Bristol'],
  ['Brandon Hill', 51.4531, -2.6067, 'Park St, Bristol'],
  ['New Farm Park', -27.4692, 153.0512, 'Brunswick St, Brisbane', ['off_lead']],
  ['Orleigh Park', -27.4887, 152.9996, 'Hill End Tce, Brisbane'],
];
