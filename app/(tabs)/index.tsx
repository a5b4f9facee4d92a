export { DiscoveryMap as default } from '@/components/map/DiscoveryMap';
