import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {SETTING_OPTIONS} from '../../../constants/settings';
import {TOUCH_TARGET_SIZE} from '../../../constants/theme';
import {ANCHOR_GRID_SIZE} from '../../../engine/geometry';
import {clamp} from '../../../utils/clamp';
import {createDragGesture} from '../../../utils/createDragGesture';

const GRID_STYLE = {width: ANCHOR_GRID_SIZE * TOUCH_TARGET_SIZE};

function getAnchorAt({x, y}) {
  const getCellIndex = offset =>
    clamp(Math.floor(offset / TOUCH_TARGET_SIZE), 0, ANCHOR_GRID_SIZE - 1);
  return SETTING_OPTIONS.anchor[getCellIndex(y) * ANCHOR_GRID_SIZE + getCellIndex(x)];
}

/** Each cell is a radio button for taps and TalkBack; a drag moves the dot across them. */
export function AnchorGrid({value, onDrag, onChange}) {
  const {t} = useTranslation();
  const gesture = createDragGesture({
    testId: 'anchorGrid',
    onDrag: event => onDrag(getAnchorAt(event)),
    onRelease: event => onChange(getAnchorAt(event)),
  });
  const rows = Array.from({length: ANCHOR_GRID_SIZE}, (_, index) =>
    SETTING_OPTIONS.anchor.slice(index * ANCHOR_GRID_SIZE, (index + 1) * ANCHOR_GRID_SIZE),
  );

  return (
    <View className="flex-row gap-3 p-4">
      <View className="flex-1">
        <AppText variant="label">{t('pace.position')}</AppText>
        <AppText color="textMuted">{t(`pace.anchors.${value}`)}</AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          role="radiogroup"
          aria-label={t('pace.position')}
          collapsable={false}
          className="rounded-2xl bg-surfaceMuted"
          style={GRID_STYLE}
        >
          {rows.map(anchors => (
            <View key={anchors[0]} className="flex-row">
              {anchors.map(anchor => (
                <Touchable
                  key={anchor}
                  role="radio"
                  aria-label={t(`pace.anchors.${anchor}`)}
                  aria-checked={anchor === value}
                  onPress={() => onChange(anchor)}
                  className="h-12 w-12 items-center justify-center"
                >
                  <View
                    className={`rounded-full ${anchor === value ? 'h-7 w-7 bg-text' : 'h-2.5 w-2.5 bg-outline'}`}
                  />
                </Touchable>
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}
