import type { Device } from '../services/device';

/** iOS ends an app at about half of the phone's memory, and the interface needs some. */
const USABLE_MEMORY_FRACTION = 0.4;

/** Returns the memory that decoding and inference may take together. */
export async function getMemoryBudgetBytes(device: Device): Promise<number> {
  return (await device.getTotalMemoryBytes()) * USABLE_MEMORY_FRACTION;
}
