import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';

/** Required on every screen that shows the photograph. */
export function SunCredit() {
  const {t} = useTranslation();
  return (
    <AppText variant="footnote" color="textMuted" className="text-center">
      {t('common.sunCredit')}
    </AppText>
  );
}
