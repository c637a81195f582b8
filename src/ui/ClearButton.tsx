import { useState } from 'react';

import { IconButton } from './IconButton';
import { Warning } from './Prompt';

interface Props {
  /** Names both the button and the confirmation. */
  label: string;
  title: string;
  text: string;
  onClear: () => void;
  testID: string;
}

/** A bin that asks first. */
export function ClearButton({ label, title, text, onClear, testID }: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-2" label={label} testID={testID} onPress={() => setAsking(true)} />
      {isAsking && (
        <Warning
          title={title}
          text={text}
          confirmLabel={label}
          onConfirm={onClear}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
