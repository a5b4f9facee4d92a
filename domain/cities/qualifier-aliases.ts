import type { City } from './catalog';
import regionCodes from '../../data/region-codes.json';

const COUNTRY_ALIASES: Record<string, string[]> = { GB: ['uk'], US: ['usa'], AE: ['uae'] };
const regionCodesByCountry: Record<string, Record<string, string>> = regionCodes;

/** Lower-case abbreviations that people type after a city's name, such as "il", "nsw" and "uk". */
export function getQualifierAliases({ country, region }: City): string[] {
  const regionCode = regionCodesByCountry[country]?.[region];
  return [country, ...(COUNTRY_ALIASES[country] ?? []), ...(regionCode ? [regionCode] : [])].map(
    alias => alias.toLowerCase()
  );
}
