import type { Status } from '@/lib/column';
import type { Colour } from '@/theme';
import type { IconName } from '@/ui/Icon';

interface StatusLook {
  icon: IconName;
  fill: Colour;
  /** Text on the fill. */
  tone: Colour;
  stripe: Colour;
}

export const STATUS_LOOK: Record<Status, StatusLook> = {
  feasible: { icon: 'check-circle', fill: 'feasible', tone: 'onBright', stripe: 'feasible' },
  pinch: { icon: 'alert-triangle', fill: 'selection', tone: 'onBright', stripe: 'selection' },
  insufficient: { icon: 'x-octagon', fill: 'errorFill', tone: 'error', stripe: 'error' },
};
