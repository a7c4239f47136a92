import type { ThemeName } from '../../domain/appearance';

export interface CoverPalette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  far: string;
  middle: string;
  near: string;
}

const SUN = '#F6CF8B';
const MOON = '#E9E2C9';

/** White text has a contrast of at least 4.5 on every color except `sun`. */
export const COVER_PALETTES: Record<ThemeName, { light: CoverPalette; dark: CoverPalette }> = {
  forest: {
    light: {
      skyTop: '#10473E',
      skyBottom: '#3B8064',
      sun: SUN,
      far: '#2C735B',
      middle: '#1E624F',
      near: '#144D3F',
    },
    dark: {
      skyTop: '#0F1E2B',
      skyBottom: '#27474C',
      sun: MOON,
      far: '#1D4A44',
      middle: '#163B36',
      near: '#0F2A26',
    },
  },
  ocean: {
    light: {
      skyTop: '#123C66',
      skyBottom: '#3878A8',
      sun: SUN,
      far: '#256A9C',
      middle: '#1B5688',
      near: '#134470',
    },
    dark: {
      skyTop: '#0A1526',
      skyBottom: '#1F3D5C',
      sun: MOON,
      far: '#1A3A59',
      middle: '#132D47',
      near: '#0D2135',
    },
  },
  terracotta: {
    light: {
      skyTop: '#6E2C1A',
      skyBottom: '#B35A2B',
      sun: SUN,
      far: '#9A461F',
      middle: '#833818',
      near: '#682B13',
    },
    dark: {
      skyTop: '#1F1422',
      skyBottom: '#573126',
      sun: MOON,
      far: '#4A281C',
      middle: '#3A1F15',
      near: '#2A160F',
    },
  },
  plum: {
    light: {
      skyTop: '#3A1F5C',
      skyBottom: '#9C558C',
      sun: SUN,
      far: '#74407E',
      middle: '#5B2F6B',
      near: '#432253',
    },
    dark: {
      skyTop: '#140F26',
      skyBottom: '#432B52',
      sun: MOON,
      far: '#35234A',
      middle: '#291A3A',
      near: '#1D132A',
    },
  },
  graphite: {
    light: {
      skyTop: '#252E3C',
      skyBottom: '#617188',
      sun: SUN,
      far: '#4A586C',
      middle: '#384456',
      near: '#283140',
    },
    dark: {
      skyTop: '#0E1218',
      skyBottom: '#303A49',
      sun: MOON,
      far: '#27303D',
      middle: '#1D242F',
      near: '#151A22',
    },
  },
};
