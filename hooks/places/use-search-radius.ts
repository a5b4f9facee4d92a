import { useMemo, useState } from 'react';

import { getSearchRadiiM } from '@/domain/places/search';

import { useFormatContext } from '../core/use-format-context';

export interface SearchRadius {
  valueM: number;
  optionsM: number[];
  /** The next larger option; undefined at the largest. */
  widerM: number | undefined;
  select: (radiusM: number) => void;
}

export function useSearchRadius(): SearchRadius {
  const { usesMiles } = useFormatContext();
  // An index, because the options change with the device's unit.
  const [index, setIndex] = useState(0);
  return useMemo(() => {
    const optionsM = getSearchRadiiM(usesMiles);
    return {
      valueM: optionsM[index] ?? optionsM[0],
      optionsM,
      widerM: optionsM[index + 1],
      select: radiusM => setIndex(optionsM.indexOf(radiusM)),
    };
  }, [usesMiles, index]);
}
