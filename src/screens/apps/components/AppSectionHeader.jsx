import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppRules, useIsPro} from '../../../context/ServicesContext';
import {getRuleLimit} from '../../../engine/freeLimits';

function RuleCounter({kind, hasProLink}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ruleCount = useAppRules(kind).length;
  const limit = getRuleLimit(useIsPro());
  if (limit === Infinity) {
    return <Badge color="textMuted" label={t(`apps.summary.${kind}`, {count: ruleCount})} />;
  }
  const used = Math.min(ruleCount, limit);
  return (
    <>
      {used === limit && hasProLink && (
        <Button
          isCompact
          variant="text"
          label={t('common.seePro')}
          onPress={() => navigation.navigate('Pro')}
        />
      )}
      <Badge
        isCounter
        color={used === limit ? 'primary' : 'textMuted'}
        label={`${used}/${limit}`}
        aria-label={t('apps.counter', {used, limit})}
      />
    </>
  );
}

/** As tall as a button, so that the Pro link appears without moving the rows below. */
export function AppSectionHeader({sectionName, kind, hasCounter, hasProLink}) {
  const {t} = useTranslation();
  const label = sectionName === 'ticked' ? t(`apps.kinds.${kind}`) : t('apps.allApps');
  return (
    <SectionLabel label={label} className="mt-1 min-h-12">
      {hasCounter && <RuleCounter kind={kind} hasProLink={hasProLink} />}
    </SectionLabel>
  );
}
