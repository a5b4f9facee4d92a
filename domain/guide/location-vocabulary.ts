// Words that decide whether part of a question is a location, as comma-separated phrases.

/** An unknown word after one of these is the name of a city or a place. */
export const NAME_PREPOSITIONS = 'in, near, close to, next to';

/** After one of these, only a known city is a location. */
export const CITY_PREPOSITIONS =
  'around, outside, visiting, what about, how about, trip to, going to, moving to, moved to, new to, heading to, travelling to, traveling to, driving to, coming to';

/** After one of these, only a name such as "Oz Park" is a location: "hit by van" names no city. */
export const PLACE_PREPOSITIONS = 'at, by, around';

/** End in a preposition that introduces no location. */
export const NON_LOCATION_PHRASES =
  'rolled in, covered in, caked in, stuck in, interested in, specialises in, specializes in, specialising in, specializing in, nervous around, aggressive around, scared around, good around, experienced in, experience in, trained in';

/** Follow a preposition without starting a name. */
export const NON_NAME_WORDS =
  'a, an, my, our, your, his, her, me, us, here, there, town, home, work, general, case, time, need, trouble, bed, heat, season, yard, garden, backyard, house, flat, apartment, kitchen, garage, car, road, street, rain, snow, sun, dark, area, neighbourhood, neighborhood, middle, corner, tow, ages, months, years, person, advance, mind, stock, public, kids, children, people, strangers, other, two, three, four, five, ten, winter, summer, spring, autumn, fall, january, february, march, april, may, june, july, august, september, october, november, december, downtown, city, noon, midnight';

/** Can stand between a preposition and a large city: "in north London", "in the Boston area". */
export const DISTRICT_WORDS =
  'the, north, south, east, west, central, downtown, uptown, inner, greater';

export const CITY_ABBREVIATIONS = new Map([
  ['nyc', 'new york city'],
  ['la', 'los angeles'],
  ['sf', 'san francisco'],
  ['philly', 'philadelphia'],
  ['vegas', 'las vegas'],
]);

/** Cities that are also keywords. No other keyword is read as a city. */
export const KEYWORD_CITY_NAMES = 'bath';

/** Ordinary words and pet names, which are cities only after a preposition. */
export const AMBIGUOUS_CITY_NAMES =
  'nice, reading, mobile, bath, split, male, buffalo, sale, surprise, independence, orange, salt, hull, cork, derby, providence, enterprise, paradise, aurora, phoenix, centennial, concord, springs, vista, meridian, sunrise, gap, batman, tours, angers, brest, sherman, madison, charlotte, austin, jackson, lincoln, cary, eugene, gilbert, chandler, tyler, elizabeth, victoria, sofia, regina, mary, kobe, nancy, preston, bengal, chihuahua, samba, mango, cash, tank, bar, pest, gent, metro, cancer, puma, toy, along, same, mine, most, much, young, normal, best, tire, wedding, federal, university, lakewood, chinchilla, hamilton';
