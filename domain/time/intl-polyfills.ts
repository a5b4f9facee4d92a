// Hermes rejects some valid time zones, so FormatJS replaces Intl.DateTimeFormat.
// The server loads it too, so that both sides convert times with the same zone rules.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
