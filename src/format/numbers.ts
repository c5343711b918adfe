import prettyBytes from 'pretty-bytes';

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatSpeed(speed: number): string {
  return `${speed.toFixed(2)}×`;
}

/** Formats semitones as "+2", "0" or "−3". */
export function formatPitch(semitones: number): string {
  return semitones > 0 ? `+${semitones}` : String(semitones).replace('-', '−');
}

export function formatSize(sizeBytes: number): string {
  return prettyBytes(sizeBytes);
}
