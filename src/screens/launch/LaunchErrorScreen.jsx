import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ConfirmationSheet} from '../../components/ConfirmationSheet';
import {FooterLayout} from '../../components/FooterLayout';
import {GlowingSun} from '../../components/graphics/GlowingSun';
import {ScreenFrame} from '../../components/ScreenFrame';

/** `failure` is one of the launcher's. `onReset` is given only when storage cannot be opened. */
export function LaunchErrorScreen({failure, onRetry, onReset}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <Button label={t('common.retry')} onPress={onRetry} />
      {onReset && (
        <Button variant="text" label={t('launch.reset')} onPress={() => setIsConfirming(true)} />
      )}
    </>
  );

  return (
    <ScreenFrame isNight>
      <StatusBar barStyle="light-content" />
      <FooterLayout footer={footer}>
        <View className="grow items-center justify-center gap-3 px-3 py-6">
          <GlowingSun size={168} coverage={1} />
          <AppText role="heading" variant="title" className="text-center">
            {t(`launch.${failure}.title`)}
          </AppText>
          <AppText variant="lead" color="textMuted" className="text-center">
            {t(`launch.${failure}.body`)}
          </AppText>
        </View>
      </FooterLayout>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('launch.resetTitle')}
        body={t('launch.resetBody')}
        confirmLabel={t('launch.resetConfirm')}
        onConfirm={onReset}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenFrame>
  );
}
