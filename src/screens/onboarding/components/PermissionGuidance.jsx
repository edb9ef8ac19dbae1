import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {useOpenSystemSettings} from '../../../context/SystemSettingsContext';

/** What to do in the system screen or, after a visit that granted nothing, what may be wrong. */
export function PermissionGuidance({permission, isGranted, wasDeclined}) {
  const {t} = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const instruction = t(`permissions.${permission.name}.instruction`);

  if (isGranted) return <Banner icon="check" color="success" title={t('permissions.granted')} />;
  if (!wasDeclined) {
    return (
      <Card className="flex-row items-center gap-3 px-4 py-3">
        <IconTile name="toggle" />
        <AppText className="flex-1">{instruction}</AppText>
      </Card>
    );
  }
  if (!permission.canBeRestricted) {
    return <Banner title={t('permissions.notGrantedTitle')} body={instruction} />;
  }
  return (
    <Banner
      title={t('permissions.notGrantedTitle')}
      body={`${instruction} ${t('permissions.restrictedHint')}`}
      isStacked
      action={{
        label: t('permissions.openAppInfo'),
        variant: 'secondary',
        onPress: () => openSystemSettings('appInfo'),
      }}
    />
  );
}
