import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useTranslator} from '../../../context/TranslatorContext';

const MAX_WEEKDAY_LABEL_COUNT = 7;

/** Names each weekday of a week, or the first, middle and last date of a longer range. */
export function DateAxis({dates, selectedIndex}) {
  const {formatDate} = useTranslator();
  const isWeek = dates.length <= MAX_WEEKDAY_LABEL_COUNT;
  const labelledDates = isWeek
    ? dates
    : [dates[0], dates[Math.floor(dates.length / 2)], dates.at(-1)];
  return (
    <View aria-hidden className="flex-row justify-between">
      {labelledDates.map(date => {
        const isSelected = date === dates[selectedIndex];
        return (
          <AppText
            key={date}
            variant={isSelected ? 'badge' : 'footnote'}
            color={isSelected ? 'text' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className={isWeek ? 'flex-1 text-center' : ''}
          >
            {formatDate(date, isWeek ? 'weekday' : 'monthDay')}
          </AppText>
        );
      })}
    </View>
  );
}
