import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import ButtonGradient from '../components/ui/ButtonGradient';
import Icon from '../components/ui/Icon';
import Squishy from '../components/ui/Squishy';
import useScreenFit from '../hooks/useScreenFit';
import { roleProps } from '../services/accessibility';
import useReduceMotion from '../stores/reduceMotion';
import { DAY } from '../theme/colors';
import { BUTTON_HEIGHT, COLUMN_WIDTH, SPACE } from '../theme/measures';
import { FADE_MS, glide } from '../theme/motion';
import { FIXED_TYPE } from '../theme/type';

const MARK_WIDTH = 36;

export default function TabBar({ state, descriptors, navigation }) {
  const { insets, width } = useScreenFit();
  const reduceMotion = useReduceMotion();
  const tabWidth = width / state.routes.length;
  const position = useSharedValue(state.index);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() + 0.5) * tabWidth - MARK_WIDTH / 2 }],
  }));

  function handlePress(key, name) {
    // The bar can still be pressed while another screen slides in over it.
    if (!navigation.isFocused()) return;
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  useEffect(
    () => position.set(reduceMotion ? state.index : glide(state.index, FADE_MS)),
    [position, state.index, reduceMotion],
  );

  return (
    <View
      style={[
        styles.bar,
        { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom },
      ]}
    >
      <View {...roleProps('tablist')} style={styles.tabs}>
        <Animated.View testID="current-tab" style={[styles.mark, slide]}>
          <ButtonGradient />
        </Animated.View>
        {state.routes.map(({ key, name }, index) => {
          const { title, icon } = descriptors[key].options;
          const isCurrent = index === state.index;
          const color = isCurrent ? DAY.accent : DAY.muted;
          return (
            <Squishy
              key={key}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={isCurrent}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              style={styles.tab}
              surfaceStyle={styles.surface}
              onPress={() => handlePress(key, name)}
            >
              <Icon name={icon} color={color} />
              <Text maxFontSizeMultiplier={1.4} style={[FIXED_TYPE.tab, { color }]}>
                {title}
              </Text>
            </Squishy>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: DAY.surface, boxShadow: DAY.shadow },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH },
  mark: { position: 'absolute', top: 0, width: MARK_WIDTH, height: 4 },
  tab: { flex: 1 },
  surface: {
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});
