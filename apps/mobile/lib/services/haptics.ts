export interface Haptics {
  playTick(): void;
}
