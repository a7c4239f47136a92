import { THEME_NAMES } from '../../domain/appearance';
import { COVER_PALETTES } from '../cover/coverPalettes';
import { AVATAR_HUES } from './avatarColors';
import { getTheme } from './themes';

const MIN_CONTRAST = 4.5;

const TEXT_BACKGROUNDS = {
  text: ['background', 'surface', 'surfaceMuted', 'accentMuted', 'warningMuted'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'accentMuted'],
  accent: ['background', 'surface', 'surfaceMuted', 'accentMuted'],
  onAccent: ['accent'],
  warning: ['background', 'surface', 'warningMuted'],
  danger: ['background', 'surface', 'dangerMuted'],
  background: ['text', 'danger'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast([foreground, background]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST;
}

describe.each(
  THEME_NAMES.flatMap((name) => [
    [name, 'light'],
    [name, 'dark'],
  ]),
)('%s in %s mode', (name, mode) => {
  test('has readable text pairs', () => {
    const { colors } = getTheme(name, mode === 'dark');
    const colorPairs = Object.entries(TEXT_BACKGROUNDS).flatMap(([foreground, backgrounds]) =>
      backgrounds.map((background) => [colors[foreground], colors[background]]),
    );

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  test('has a cover on which white text is readable', () => {
    const { sun, ...backgrounds } = COVER_PALETTES[name][mode];

    expect(
      Object.values(backgrounds).filter((background) => hasLowContrast(['#FFFFFF', background])),
    ).toEqual([]);
  });
});

test('has readable initials on every avatar', () => {
  expect(AVATAR_HUES.filter(({ tint, shade }) => hasLowContrast([tint, shade]))).toEqual([]);
});
