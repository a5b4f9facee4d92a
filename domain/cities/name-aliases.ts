/** Abbreviations and local names, as city keys, each with a query for the name in the list. */
export const CITY_NAME_ALIASES = new Map(
  Object.entries({
    dc: 'Washington, DC',
    la: 'Los Angeles, US',
    nola: 'New Orleans, US',
    nyc: 'New York City, US',
    philly: 'Philadelphia, US',
    sf: 'San Francisco, US',
    athina: 'Athens, GR',
    bangalore: 'Bengaluru, IN',
    bombay: 'Mumbai, IN',
    bruxelles: 'Brussels, BE',
    cologne: 'Köln, DE',
    firenze: 'Florence, IT',
    kobenhavn: 'Copenhagen, DK',
    lisboa: 'Lisbon, PT',
    milano: 'Milan, IT',
    munchen: 'Munich, DE',
    napoli: 'Naples, IT',
    praha: 'Prague, CZ',
    roma: 'Rome, IT',
    saigon: 'Ho Chi Minh City, VN',
    torino: 'Turin, IT',
    venezia: 'Venice, IT',
    warszawa: 'Warsaw, PL',
    wien: 'Vienna, AT',
  })
);
