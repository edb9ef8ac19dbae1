import {StyleSheet, Text} from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-reddit-bold text-[40px] leading-[46px]',
  headline: 'font-reddit-bold text-[34px] leading-[39px]',
  title: 'font-reddit-bold text-[28px] leading-[34px]',
  header: 'font-reddit-bold text-[19px] leading-[25px]',
  label: 'font-reddit-semibold text-[16px] leading-[22px]',
  lead: 'font-reddit-regular text-[16px] leading-[23px]',
  body: 'font-reddit-regular text-[15px] leading-[21px]',
  control: 'font-reddit-semibold text-[14px] leading-[19px]',
  caption: 'font-reddit-regular text-[13px] leading-[18px]',
  badge: 'font-reddit-semibold text-[12px] leading-[16px]',
  footnote: 'font-reddit-medium text-[11px] leading-[15px]',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
};

// Text that is already large would break mid-word at a 200% font scale.
const MAX_FONT_SCALES = {display: 1.3, headline: 1.3, title: 1.25, header: 1.6};

/** `isCounter` selects tabular figures, so that the text does not shift as its digits change. */
export function AppText({variant = 'body', color = 'text', isCounter, className = '', ...props}) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      style={isCounter && styles.counter}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({counter: {fontVariant: ['tabular-nums']}});
