import {useTranslation} from 'react-i18next';
import {PERMISSIONS} from '../constants/permissions';
import {useOpenSystemSettings} from '../context/SystemSettingsContext';
import {Banner} from './Banner';

/** Says what a missing permission costs, unless given another `body`, and offers to grant it. */
export function PermissionBanner({permissionName, title, body, buttonVariant}) {
  const {t} = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <Banner
      icon={PERMISSIONS.find(({name}) => name === permissionName).icon}
      title={title ?? t(`permissions.${permissionName}.title`)}
      body={body ?? t(`permissions.${permissionName}.consequence`)}
      action={{
        label: t('common.grant'),
        variant: buttonVariant,
        onPress: () => openSystemSettings(permissionName),
      }}
    />
  );
}
