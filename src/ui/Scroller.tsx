import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, type View } from 'react-native';

import { SPACE } from '@/theme';

import { Stack } from './Flex';

export interface ScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  contentRef?: Ref<View>;
}

/** A scrolling column of cards. */
export function Scroller({ children, contentRef, ...rest }: ScrollerProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller} {...rest}>
      <Stack ref={contentRef} collapsable={false} gap="base" style={styles.content}>
        {children}
      </Stack>
    </ScrollView>
  );
}

export const PAGE_PADDING = { padding: SPACE.base, paddingTop: SPACE.hair };

const styles = StyleSheet.create({ scroller: { flex: 1 }, content: PAGE_PADDING });
