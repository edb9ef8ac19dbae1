import {LANGUAGES} from '../constants/settings';

const FALLBACK_LANGUAGE = 'en';

/**
 * Returns the BCP 47 tag for text and dates. The system's region is kept when its language is the
 * one in use, so that `en-GB` and `en-US` order dates differently.
 */
export function resolveLocale(languageSetting, systemLocale) {
  const [systemLanguage] = systemLocale.split('-');
  const requestedLanguage = languageSetting === 'system' ? systemLanguage : languageSetting;
  const language = LANGUAGES.includes(requestedLanguage) ? requestedLanguage : FALLBACK_LANGUAGE;
  return language === systemLanguage ? systemLocale : language;
}
