// Hermes has no `Intl.PluralRules`, which i18next needs for languages other than English.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {MINUTE_MS, MINUTES_PER_HOUR, SECONDS_PER_MINUTE} from '../constants/time';
import {getTimeOfDayMs, parseDate, parseTimeOfDay} from '../utils/localTime';
import {RESOURCES} from './resources';

const DATE_FORMATS = {
  day: {weekday: 'short', day: 'numeric', month: 'short'},
  monthDay: {day: 'numeric', month: 'short'},
  weekday: {weekday: 'short'},
};

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns the translation and formatting functions for one locale and hour format. */
export function createTranslator({locale, is24HourFormat}) {
  const [language] = locale.split('-');
  const i18n = createInstance({
    lng: language,
    resources: {[language]: {translation: RESOURCES[language]}},
    fallbackLng: false,
    // JavaScript timers do not fire without an Activity.
    initAsync: false,
    // The output is native text, not HTML.
    interpolation: {escapeValue: false},
  });
  i18n.init();
  const {t} = i18n;

  // Constructing a format is slow on Hermes, and the service alone needs none.
  const dateFormats = {};

  function formatDate(date, formatName) {
    const options = {...DATE_FORMATS[formatName], timeZone: 'UTC'};
    dateFormats[formatName] ??= new Intl.DateTimeFormat(locale, options);
    return dateFormats[formatName].format(parseDate(date));
  }

  function formatTimeOfDayMs(timeOfDayMs) {
    const minuteOfDay = Math.floor(timeOfDayMs / MINUTE_MS);
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minute = padTwoDigits(minuteOfDay % MINUTES_PER_HOUR);
    if (is24HourFormat) return `${padTwoDigits(hour)}:${minute}`;
    return t(hour < 12 ? 'format.timeAm' : 'format.timePm', {time: `${hour % 12 || 12}:${minute}`});
  }

  function formatMinutes(totalMin) {
    const hours = Math.floor(totalMin / MINUTES_PER_HOUR);
    const minutes = totalMin % MINUTES_PER_HOUR;
    if (hours === 0) return t('format.minutes', {minutes});
    if (minutes === 0) return t('format.hours', {hours});
    return t('format.hoursMinutes', {hours, minutes: padTwoDigits(minutes)});
  }

  function formatPauseAction({isPaused, remainingPauseCount, pauseLenMin}) {
    if (remainingPauseCount === 0) return t('pause.noneLeft');
    return t(isPaused ? 'pause.extend' : 'pause.start', {duration: formatMinutes(pauseLenMin)});
  }

  return {
    i18n,
    t,
    formatDate,
    formatMinutes,
    formatPauseAction,
    formatDuration: durationSec => formatMinutes(Math.floor(durationSec / SECONDS_PER_MINUTE)),
    formatCountdown: durationSec =>
      `${Math.floor(durationSec / SECONDS_PER_MINUTE)}:${padTwoDigits(durationSec % SECONDS_PER_MINUTE)}`,
    formatPercent: percent => t('format.percent', {percent}),
    formatTimeOfDay: timeOfDay => formatTimeOfDayMs(parseTimeOfDay(timeOfDay)),
    formatLocalTime: timestamp => formatTimeOfDayMs(getTimeOfDayMs(timestamp)),
  };
}
