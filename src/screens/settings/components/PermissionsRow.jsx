import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {LinkRow} from '../../../components/LinkRow';
import {usePermissions} from '../../../context/ServicesContext';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

export function PermissionsRow({onPress}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const missingCount = Object.values(usePermissions()).filter(isGranted => !isGranted).length;
  const summary =
    missingCount === 0
      ? t('permissions.allSet')
      : t('permissions.missingCount', {count: missingCount});
  return (
    <LinkRow
      icon="shield"
      title={t('permissions.title')}
      subtitle={isLargeText && summary}
      onPress={onPress}
    >
      {!isLargeText && <Badge label={summary} color={missingCount === 0 ? 'success' : 'primary'} />}
    </LinkRow>
  );
}
