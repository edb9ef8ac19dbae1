import {createTranslator} from './createTranslator';
import {resolveLocale} from './resolveLocale';

const translators = new Map();

/** Returns the same object for the same locale and hour format. */
export function getTranslator({config, deviceState}) {
  const locale = resolveLocale(config.settings.language, deviceState.locale);
  const {is24HourFormat} = deviceState;
  const key = `${locale}/${is24HourFormat}`;
  if (!translators.has(key)) translators.set(key, createTranslator({locale, is24HourFormat}));
  return translators.get(key);
}
