import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { ThemeName } from '../../domain/appearance';
import type { CoverPalette } from './coverPalettes';

const STARS = [
  [196, 72, 1.2],
  [150, 48, 1],
  [238, 104, 1],
  [262, 56, 1.4],
  [368, 128, 1.2],
  [108, 84, 1],
] as const;

function Stars({ color }: { color: string }): ReactElement {
  return (
    <G fill={color} opacity={0.7}>
      {STARS.map(([centerX, centerY, radius]) => (
        <Circle key={centerX} cx={centerX} cy={centerY} r={radius} />
      ))}
    </G>
  );
}

/** Each scene is the foreground of a 390 by 260 view box. Its horizon leaves the top left free for the title. */
export const COVER_SCENES: Record<ThemeName, (palette: CoverPalette) => ReactElement> = {
  forest: ({ far, middle, near }) => (
    <G>
      <Path d="M0 192c50-14 110-6 170-2s110-10 150-11 56 6 70 11v70H0z" fill={far} />
      <Path d="M0 210c70-18 140 2 210 2s120-16 180-8v56H0z" fill={middle} />
      <Path d="M0 232c80-14 170 8 250 2s100-12 140-8v34H0z" fill={near} />
    </G>
  ),
  ocean: ({ far, middle, near, sun }) => (
    <G>
      <Path d="M0 186h390v74H0z" fill={far} />
      <Path d="M312 192h44M320 198h28" stroke={sun} strokeWidth={2.5} strokeLinecap="round" opacity={0.6} />
      <Path d="M283 154v26h-16zM286 162l10 18h-10z" fill="#FFFFFF" opacity={0.9} />
      <Path d="M265 182h34l-6 7h-22z" fill={near} />
      <Path d="M0 208q24-10 49 0t49 0 49 0 49 0 49 0 49 0 49 0 49 0v52H0z" fill={middle} />
      <Path d="M-24 232q24-10 49 0t49 0 49 0 49 0 49 0 49 0 49 0 49 0 49 0v28H-24z" fill={near} />
    </G>
  ),
  terracotta: ({ far, middle, near }) => (
    <G>
      <Path d="M0 196h228l14-8 6-14h30l6 12 14 6h56l8-8 4-18h24v94H0z" fill={far} />
      <Path d="M0 214c60-22 130-14 200-6s130-18 190-10v62H0z" fill={middle} />
      <Path
        d="M304 204v-36M304 190h-5a4 4 0 0 1-4-4v-8M304 185h5a4 4 0 0 0 4-4v-7"
        stroke={near}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M0 228c90 14 170-8 250-4s100 12 140 8v28H0z" fill={near} />
    </G>
  ),
  plum: ({ far, middle, near, sun }) => (
    <G>
      <Stars color={sun} />
      <Path d="M0 200l52-14 56 12 70-12 54 8 58-38 44 34 30-20 26 14v76H0z" fill={far} />
      <Path d="M0 206l70 10 80-14 96 14 76-28 68 26v46H0z" fill={middle} />
      <Path d="M0 236l40-14 110 16 130-12 70 10 40-12v36H0z" fill={near} />
    </G>
  ),
  graphite: ({ far, middle, near, sun }) => (
    <G>
      <Stars color={sun} />
      <Path
        d="M0 196h34v-8h30v10h50v-8h36v8h58v-10h34v-12h22v-22h8v-10h3v10h9v30h26v-8h24v12h22v-34h22v22h12v84H0z"
        fill={far}
      />
      <Path d="M0 208h50v-8h40v10h84v-8h52v-6h28v8h34v-34h26v28h30v-8h26v14h20v56H0z" fill={middle} />
      <Path
        d="M294 178h4M304 178h4M294 187h4M304 196h4M351 197h4M362 164h4M368 174h4M270 164h4"
        stroke={sun}
        strokeWidth={4}
        opacity={0.8}
      />
      <Path d="M0 226h30v10h330v-14h30v38H0z" fill={near} />
    </G>
  ),
};
