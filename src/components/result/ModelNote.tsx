import { useTranslate } from '@/hooks/useTranslate';
import type { ColumnOptions } from '@/lib/column';
import { modelText } from '@/lib/working/verdict';
import type { Colour } from '@/theme';
import { Text } from '@/ui/Text';

/** Names the options that are on. Draws nothing for the default model. */
export function ModelNote({ options, tone = 'soft' }: { options: ColumnOptions; tone?: Colour }) {
  const t = useTranslate();
  const text = modelText(options, t);
  if (!text) return null;
  return (
    <Text variant="label" tone={tone} testID="model-note">
      {text}
    </Text>
  );
}
