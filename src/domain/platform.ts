export const TEACHING_PLATFORMS = ['private', 'preply', 'italki', 'verbling', 'other'] as const;
export type TeachingPlatform = (typeof TEACHING_PLATFORMS)[number];
