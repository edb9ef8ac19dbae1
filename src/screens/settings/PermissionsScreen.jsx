import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {PERMISSIONS} from '../../constants/permissions';
import {usePermissions} from '../../context/ServicesContext';
import {useOpenSystemSettings} from '../../context/SystemSettingsContext';
import {TopicCard} from './components/TopicCard';

function PermissionCard({permission: {name, icon}, isGranted}) {
  const {t} = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const title = t(`permissions.${name}.title`);
  return (
    <TopicCard icon={icon} title={title} body={t(`permissions.${name}.reason`)}>
      {isGranted ? (
        <Badge
          icon="check"
          color="success"
          label={t('permissions.granted')}
          className="self-start"
        />
      ) : (
        <>
          <Badge icon="info" label={t('permissions.missing')} className="self-start" />
          <AppText>{t(`permissions.${name}.consequence`)}</AppText>
          <Button
            label={t('common.grant')}
            aria-label={`${t('common.grant')}: ${title}`}
            onPress={() => openSystemSettings(name)}
          />
        </>
      )}
    </TopicCard>
  );
}

export function PermissionsScreen() {
  const {t} = useTranslation();
  const permissions = usePermissions();
  const openSystemSettings = useOpenSystemSettings();
  const mayBeRestricted = PERMISSIONS.some(
    ({name, canBeRestricted}) => canBeRestricted && !permissions[name],
  );
  return (
    <Screen>
      <ScreenHeader title={t('permissions.title')} />
      <ScrollContent>
        {PERMISSIONS.map(permission => (
          <PermissionCard
            key={permission.name}
            permission={permission}
            isGranted={permissions[permission.name]}
          />
        ))}
        {mayBeRestricted && (
          <Banner
            isStacked
            body={t('permissions.restrictedHint')}
            action={{
              label: t('permissions.openAppInfo'),
              variant: 'secondary',
              onPress: () => openSystemSettings('appInfo'),
            }}
          />
        )}
        <TopicCard
          icon="battery"
          title={t('permissions.battery.title')}
          body={t('permissions.battery.reason')}
        >
          <Button
            variant="secondary"
            label={t('permissions.battery.open')}
            onPress={() => openSystemSettings('battery')}
          />
        </TopicCard>
      </ScrollContent>
    </Screen>
  );
}
