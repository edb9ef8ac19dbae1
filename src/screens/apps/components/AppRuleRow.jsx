import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppRow} from '../../../components/AppRow';
import {RowGroupSlice} from '../../../components/RowGroup';
import {useEngine, usePermissions, useSnapshot} from '../../../context/ServicesContext';

function getNote({app, isInactive, t}) {
  if (app.isUninstalled) return t('apps.notInstalled');
  if (isInactive) return t('apps.inactive');
  return app.hasDuplicateLabel ? app.packageId : null;
}

/** Subscribes to its own rule, so ticking an app re-renders only that row. */
export const AppRuleRow = memo(function AppRuleRowContent({app, kind, isFirst, isLast, onChange}) {
  const {t} = useTranslation();
  const {usageAccess} = usePermissions();
  const isChecked = useSnapshot('appRules', rules =>
    rules.some(rule => rule.packageId === app.packageId && rule.kind === kind),
  );
  const isApplied = useEngine(({config}) => config.rulePackageIds.includes(app.packageId));
  return (
    <RowGroupSlice isFirst={isFirst} isLast={isLast}>
      <AppRow
        app={app}
        note={getNote({app, isInactive: isChecked && !isApplied, t})}
        isChecked={isChecked}
        disabled={!usageAccess}
        onPress={() => onChange(app, !isChecked)}
      />
    </RowGroupSlice>
  );
});
