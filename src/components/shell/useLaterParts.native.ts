import type { LaterParts } from './useLaterParts';

// A phone has all its code at hand, and runs the later parts when the first of them is drawn.

export function prefetchLaterParts(): void {}

export function useLaterParts(): LaterParts {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./laterParts');
}
