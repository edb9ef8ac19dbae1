import colors from '../../src/constants/colors.json';
import {ILLUSTRATION_COLORS} from '../../src/constants/theme';
import {getContrastRatio, MIN_TEXT_CONTRAST} from '../support/getContrastRatio';

const NEUTRAL_BACKGROUNDS = ['background', 'backgroundEnd', 'surface', 'surfaceMuted', 'control'];
const TINTED_BACKGROUNDS = ['primarySurface', 'successSurface'];
const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'surfaceRaised'],
  textMuted: [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS],
  primary: [...NEUTRAL_BACKGROUNDS, 'primarySurface'],
  success: ['surface', 'successSurface'],
  onPrimary: ['primary'],
};
const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([text, backgrounds]) =>
  backgrounds.map(background => [text, background]),
);

test('black on white has the maximum contrast ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('both themes define the same tokens', () => {
  expect(Object.keys(colors.dark)).toEqual(Object.keys(colors.light));
});

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of 4.5:1', (text, background) => {
    const ratio = getContrastRatio(colors[scheme][text], colors[scheme][background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['text', 'textMuted', 'primary'])('dark %s has a contrast of 4.5:1 on the sky', text => {
  const ratios = ILLUSTRATION_COLORS.sky.map(sky => getContrastRatio(colors.dark[text], sky));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
