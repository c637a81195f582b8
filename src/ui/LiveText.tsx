import { type ComponentProps, useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** Text that screen readers say when it changes. Phones take no live region on text. */
export function LiveText(props: ComponentProps<typeof Text>) {
  const [first, setFirst] = useState<string | null>(props.children);
  if (first !== null && props.children !== first) setFirst(null);
  useAnnouncement(first === null ? props.children : null);
  return <Text aria-live="polite" {...props} />;
}
