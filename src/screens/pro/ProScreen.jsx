import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FooterLayout} from '../../components/FooterLayout';
import {SunPhotograph} from '../../components/graphics/SunPhotograph';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SunCredit} from '../../components/SunCredit';
import {ANIMATION_DURATION_MS} from '../../constants/theme';
import {useEasedValue} from '../../hooks/useEasedValue';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {clamp} from '../../utils/clamp';
import {PurchaseActions} from './components/PurchaseActions';
import {useProOffer} from './useProOffer';

const ICON_BY_FEATURE = {
  pace: 'pace',
  drift: 'drift',
  styles: 'dot',
  bedtime: 'bedtime',
  apps: 'infinity',
  pauses: 'pause',
  history: 'log',
};
const SUN_HEIGHT_RATIO = 0.19;
const SUN_SIZE = {min: 110, max: 220};

export function ProScreen({navigation}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const offer = useProOffer();
  const coverage = useEasedValue(offer.isPro ? 0 : 1, {durationMs: ANIMATION_DURATION_MS.dot});
  const footer = (
    <>
      <PurchaseActions offer={offer} />
      <SunCredit />
    </>
  );

  return (
    <Screen isNight>
      <View className="flex-1">
        {/* Large text starts at the card's edge and would scroll beneath a floating button. */}
        <View className={isLargeText ? 'px-4 py-2' : 'absolute left-4 top-2 z-10'}>
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        </View>
        <FooterLayout footer={footer}>
          <View className="grow items-center justify-center pb-1">
            <View aria-hidden>
              <SunPhotograph
                size={clamp(height * SUN_HEIGHT_RATIO, SUN_SIZE.min, SUN_SIZE.max)}
                coverage={coverage}
              />
            </View>
            <AppText role="heading" variant="title">
              {t('pro.title')}
            </AppText>
            <AppText color="textMuted" className="text-center">
              {t(offer.isPro ? 'pro.ownedTagline' : 'pro.tagline')}
            </AppText>
          </View>
          <RowGroup>
            {Object.entries(ICON_BY_FEATURE).map(([feature, icon]) => (
              <Row
                key={feature}
                accessible
                icon={icon}
                title={t(`pro.features.${feature}.title`)}
                subtitle={t(`pro.features.${feature}.body`)}
              >
                {offer.isPro && <Icon name="check" color="success" size={14} />}
              </Row>
            ))}
          </RowGroup>
        </FooterLayout>
      </View>
    </Screen>
  );
}
