import {AppText} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Stepper} from '../../../components/Stepper';
import {MINUTES_PER_HOUR} from '../../../constants/time';
import {useTranslator} from '../../../context/TranslatorContext';
import {shiftTimeOfDay} from '../../../utils/localTime';

const STEP_MIN_BY_UNIT = {hour: MINUTES_PER_HOUR, minute: 5};

/** Edits an `HH:mm` value, which wraps at midnight. Each step is saved at once. */
export function TimeSheet({value, onChange, onClose, ...sheetProps}) {
  const {t, formatTimeOfDay} = useTranslator();
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <Card className="gap-3 p-4">
        <AppText
          variant="display"
          isCounter
          accessibilityLiveRegion="polite"
          className="py-2 text-center"
        >
          {formatTimeOfDay(value)}
        </AppText>
        {Object.entries(STEP_MIN_BY_UNIT).map(([unit, stepMin]) => (
          <Stepper
            key={unit}
            label={t(`pace.${unit}`)}
            onStep={direction => onChange(shiftTimeOfDay(value, direction * stepMin))}
          >
            <AppText variant="label" className="text-center">
              {t(`pace.${unit}`)}
            </AppText>
          </Stepper>
        ))}
      </Card>
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}
