import type { TeachingPlatform } from './platform';

export interface PlatformPreset {
  commissionBasisPoints: number;
  trialCommissionBasisPoints: number;
}

/** Only prefills an editable field, because platforms change these rates and tier them. */
export const PLATFORM_PRESETS: Record<TeachingPlatform, PlatformPreset> = {
  private: { commissionBasisPoints: 0, trialCommissionBasisPoints: 0 },
  preply: { commissionBasisPoints: 3300, trialCommissionBasisPoints: 10_000 },
  italki: { commissionBasisPoints: 2100, trialCommissionBasisPoints: 0 },
  verbling: { commissionBasisPoints: 1500, trialCommissionBasisPoints: 1500 },
  other: { commissionBasisPoints: 0, trialCommissionBasisPoints: 0 },
};
