import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../styles/theme';
import { AppText } from './AppText';

/** Small capital labels over bold values, in columns parted by hairlines. */
export function StatColumns({ stats }: { stats: readonly { label: string; value: string }[] }) {
  return (
    <View style={styles.columns}>
      {stats.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.parted]}>
          <AppText variant="label" centred maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <AppText variant="strong" centred>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 2, paddingHorizontal: space.xs },
  parted: { borderLeftWidth: 1, borderLeftColor: palette.grey200 },
});
