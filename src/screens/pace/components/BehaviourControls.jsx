import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {LinkRow} from '../../../components/LinkRow';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {useIsPro, useServices, useSettings} from '../../../context/ServicesContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {isSettingReadOnly} from '../../../engine/freeLimits';
import {TimeSheet} from './TimeSheet';

/** A switch for the boolean setting `name`, or a lock that opens Pro. */
function SettingSwitch({name, ...rowProps}) {
  const {t} = useTranslator();
  const navigation = useNavigation();
  const {updateSettings} = useServices().settings;
  const isOn = useSettings()[name];
  if (!isSettingReadOnly(name, useIsPro())) {
    return (
      <SwitchRow isOn={isOn} onChange={value => updateSettings({[name]: value})} {...rowProps} />
    );
  }
  return (
    <Row
      aria-label={t('common.locked', {label: rowProps.title})}
      onPress={() => navigation.navigate('Pro')}
      {...rowProps}
    >
      <Badge icon="lock" label={t('common.pro')} />
    </Row>
  );
}

function BedtimeRow({name}) {
  const {t, formatTimeOfDay} = useTranslator();
  const {updateSettings} = useServices().settings;
  const timeOfDay = useSettings()[name];
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <LinkRow
        icon="clock"
        title={t(`pace.${name}`)}
        value={formatTimeOfDay(timeOfDay)}
        onPress={() => setIsEditing(true)}
      />
      <TimeSheet
        isVisible={isEditing}
        title={`${t('pace.bedtime')} · ${t(`pace.${name}`)}`}
        value={timeOfDay}
        onChange={value => updateSettings({[name]: value})}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

export function BehaviourControls() {
  const {t} = useTranslator();
  const {tapBlocking, bedtimeBoost, bedStart, bedEnd} = useSettings();
  return (
    <>
      <RowGroup>
        <SettingSwitch
          name="tapBlocking"
          icon="hand"
          title={t('pace.tapBlocking')}
          subtitle={t(tapBlocking ? 'pace.tapBlockingOn' : 'pace.tapBlockingOff')}
        />
        <SettingSwitch
          name="drift"
          icon="drift"
          title={t('pace.drift')}
          subtitle={t('pace.driftHint')}
        />
        <SettingSwitch
          name="bedtimeBoost"
          icon="bedtime"
          title={t('pace.bedtime')}
          subtitle={t('pace.bedtimeHint')}
        />
        {bedtimeBoost && <BedtimeRow name="bedStart" />}
        {bedtimeBoost && <BedtimeRow name="bedEnd" />}
      </RowGroup>
      {bedtimeBoost && bedStart === bedEnd && <Banner title={t('pace.bedtimeEmpty')} />}
    </>
  );
}
