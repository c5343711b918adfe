export interface Device {
  getTotalMemoryBytes(): Promise<number>;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): Promise<void>;
}
