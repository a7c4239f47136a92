export interface KeepAwake {
  setScreenKeptAwake(isKeptAwake: boolean): Promise<void>;
}
