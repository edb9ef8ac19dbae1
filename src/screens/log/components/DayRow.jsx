import {memo} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {SunDisc} from '../../../components/graphics/SunDisc';
import {Icon} from '../../../components/Icon';
import {RowGroupSlice} from '../../../components/RowGroup';
import {useTranslator} from '../../../context/TranslatorContext';
import {getGoalStatus} from '../../../engine/goal';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {formatDayStat} from '../../../localization/formatDayStat';

function DayValue({icon, text}) {
  const iconSize = useIsLargeText() ? 18 : 11;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} color="textMuted" size={iconSize} />
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

export const DayRow = memo(function DayRowContent({dayStat, todayDate, isFirst, isLast}) {
  const translator = useTranslator();
  const isLargeText = useIsLargeText();
  const {t, formatDate, formatDuration} = translator;
  const {unlocks, longestBreak, darkestPercent, darkestTime} = formatDayStat(dayStat, translator);
  const title = dayStat.date === todayDate ? t('common.today') : formatDate(dayStat.date, 'day');
  const screenTime = formatDuration(dayStat.screenSec);
  const goalStatus = getGoalStatus(dayStat, todayDate);
  const goalLabel = t(`goal.statuses.${goalStatus}`);
  const darkest =
    darkestTime === null
      ? darkestPercent
      : t('stats.darkestValue', {percent: darkestPercent, time: darkestTime});
  const accessibleLabel = [
    title,
    `${t('stats.screenTime')} ${screenTime}`,
    `${t('goal.title')}: ${goalLabel}`,
    `${t('stats.unlocks')} ${unlocks}`,
    `${t('stats.longestBreak')} ${longestBreak}`,
    `${t('stats.darkest')} ${darkest}`,
    ...(dayStat.isPartial ? [t('log.partial')] : []),
  ].join(', ');

  return (
    <RowGroupSlice isFirst={isFirst} isLast={isLast}>
      <View
        accessible
        testID="dayRow"
        aria-label={accessibleLabel}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <SunDisc size={38} coverage={dayStat.darkestCoverage} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="label" className={isLargeText ? 'basis-full' : 'grow'}>
              {title}
            </AppText>
            <Badge label={goalLabel} color={goalStatus === 'met' ? 'success' : 'textMuted'} />
            <AppText variant="label" isCounter>
              {screenTime}
            </AppText>
          </View>
          <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
            <DayValue icon="unlock" text={unlocks} />
            <DayValue icon="break" text={longestBreak} />
            <DayValue icon="contrast" text={darkest} />
            {dayStat.isPartial && <DayValue icon="info" text={t('log.partial')} />}
          </View>
        </View>
      </View>
    </RowGroupSlice>
  );
});
