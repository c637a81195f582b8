import type { ComponentType } from 'react';

import { type LaterParts, useLaterParts } from './useLaterParts';

/** Stands for a component of the later parts, and draws it once they are there. */
export function later<Name extends keyof LaterParts>(name: Name): LaterParts[Name] {
  function Later(props: object) {
    const Part = useLaterParts()?.[name] as ComponentType | undefined;
    return Part && <Part {...props} />;
  }
  return Later as LaterParts[Name];
}
