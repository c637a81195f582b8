import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

import { Card } from './Card';
import { type FlexProps, Stack } from './Flex';
import { Mascot } from './Mascot';
import { Heading, Text } from './Text';

interface Props extends FlexProps {
  title?: string;
  text: string;
}

/** Stands where there is nothing to show yet, and says what to do. Children are the ways on. */
export function Placeholder({ title, text, children, style, ...rest }: Props) {
  return (
    <Card {...rest} gap="snug" style={[styles.card, style]}>
      <Mascot size={116} />
      {title && <Heading style={styles.words}>{title}</Heading>}
      <Text tone="soft" style={styles.words}>
        {text}
      </Text>
      {children && <Stack style={styles.ways}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.wide },
  words: { maxWidth: 420, width: '100%', textAlign: 'center', flexShrink: 0 },
  ways: { width: '100%', maxWidth: 280, marginTop: SPACE.hair },
});
