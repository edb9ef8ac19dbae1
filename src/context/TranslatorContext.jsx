import {createContext, useContext} from 'react';
import {I18nextProvider} from 'react-i18next';

const TranslatorContext = createContext(null);

export function TranslatorProvider({translator, children}) {
  return (
    <TranslatorContext value={translator}>
      <I18nextProvider i18n={translator.i18n}>{children}</I18nextProvider>
    </TranslatorContext>
  );
}

/** Returns `t` and the formatting functions that the notification, tile and widget also use. */
export function useTranslator() {
  return useContext(TranslatorContext);
}
