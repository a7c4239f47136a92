import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../services/KeepAwake';

export const nativeKeepAwake: KeepAwake = {
  setScreenKeptAwake: (isKeptAwake) => (isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
