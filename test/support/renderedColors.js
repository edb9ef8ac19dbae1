import {processColor, StyleSheet} from 'react-native';
import {SkyGradient} from '../../src/components/graphics/SkyGradient';
import {VerticalGradient} from '../../src/components/graphics/VerticalGradient';
import {ILLUSTRATION_COLORS} from '../../src/constants/theme';

const isHostElement = element => typeof element.type === 'string';

/** Returns `#RRGGBB` for an opaque colour, as Android parses it, and otherwise null. */
function convertToHex(color) {
  // Android's colours are signed integers.
  const [argb] = Uint32Array.of(processColor(color) ?? 0);
  const digits = argb.toString(16).toUpperCase().padStart(8, '0');
  return digits.startsWith('FF') ? `#${digits.slice(2)}` : null;
}

export function getTextColor(textElement) {
  return convertToHex(StyleSheet.flatten(textElement.props.style).color);
}

/** Returns the colours behind `element`: one for a filled ancestor, or each stop of a gradient. */
export function listBackgroundColors(element) {
  if (!isHostElement(element)) return listBackgroundColors(element.parent);
  const [firstChild] = element.children;
  if (firstChild?.type === SkyGradient) return ILLUSTRATION_COLORS.sky;
  if (firstChild?.type === VerticalGradient) {
    return [firstChild.props.topColor, firstChild.props.bottomColor];
  }
  const color = convertToHex(StyleSheet.flatten(element.props.style)?.backgroundColor);
  return color === null ? listBackgroundColors(element.parent) : [color];
}
