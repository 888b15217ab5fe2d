import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../theme/measures';

// No gap: a virtualised list would misjudge its rows' positions. Rows bring their own margin.
export const LIST_STYLE = { flexGrow: 1, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.sm };

/** A screen's content. With `endsInField`, it keeps that field above the keyboard. */
export default function ScrollBody({ ref, endsInField, style, children }) {
  const ownRef = useRef(null);
  const scroller = ref ?? ownRef;
  const revealField = () => endsInField && Keyboard.isVisible() && scroller.current.scrollToEnd();

  // iOS has made room for the keyboard before it counts as visible, so no layout follows this.
  const handleKeyboard = useEffectEvent(revealField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboard());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      testID="body"
      // In a browser, only a focusable area can be scrolled from the keyboard.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      onContentSizeChange={revealField}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_STYLE, gap: SPACE.md },
});
