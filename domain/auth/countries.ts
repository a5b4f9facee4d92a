import { type CountryCode, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/min';

import countryNames from '../../data/country-names.json';
import { normalizeSearchText } from '../core/text';

export interface Country {
  code: CountryCode;
  name: string;
  /** Without the plus sign. */
  callingCode: string;
}

const FALLBACK_COUNTRY_CODE = 'US';
const ALIASES: Partial<Record<CountryCode, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

export function getCountry(code: CountryCode): Country {
  return { code, name: countryNames[code], callingCode: getCountryCallingCode(code) };
}

export function getDefaultCountryCode(regionCode: string | null): CountryCode {
  return regionCode && isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRY_CODE;
}

/** Matches the start of any word of the name, an alias, the ISO code or the calling code. */
export function searchCountries(query: string): Country[] {
  const needle = ` ${normalizeSearchText(query)}`;
  return Object.keys(countryNames)
    .filter(code => isSupportedCountry(code))
    .map(getCountry)
    .filter(({ code, name, callingCode }) => {
      const words = normalizeSearchText(`${name} ${ALIASES[code] ?? ''} ${code} ${callingCode}`);
      return ` ${words}`.includes(needle);
    });
}
