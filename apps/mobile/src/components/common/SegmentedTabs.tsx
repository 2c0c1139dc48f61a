import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';
import { layout, palette, radius, space } from '../../styles/theme';
import { AppText } from './AppText';

interface Props<Key extends string> {
  /** A `count` above zero is shown as a badge. */
  tabs: readonly { key: Key; label: string; count?: number }[];
  active: Key;
  onChange: (key: Key) => void;
}

export function SegmentedTabs<Key extends string>({ tabs, active, onChange }: Props<Key>) {
  return (
    <View role="tablist" style={[layout.column, styles.tabs]}>
      {tabs.map(({ key, label, count }) => (
        <Pressable
          key={key}
          role="tab"
          aria-selected={key === active}
          onPress={() => onChange(key)}
          style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
        >
          <AppText variant={key === active ? 'smallStrong' : 'small'} maxFontSizeMultiplier={1.3} numberOfLines={1}>
            {label}
          </AppText>
          {count ? (
            <AppText variant="caption" color={palette.navy} centred maxFontSizeMultiplier={1.3} style={styles.count}>
              {count}
            </AppText>
          ) : null}
          {key === active && (
            <LinearGradient
              colors={[palette.lime, palette.navy]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={styles.underline}
            />
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.grey200 },
  tab: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  count: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.lime,
  },
  underline: { position: 'absolute', bottom: 0, left: '20%', right: '20%', height: 3, borderRadius: 2 },
});
