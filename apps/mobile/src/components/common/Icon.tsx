// Imported by its own path: the package's index would ship every icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 20, color = palette.navy }: Props) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});

/** An icon on a tinted disc, to head a sheet, a row or an empty screen. */
export function IconBadge({ name, size = 72, danger }: { name: IconName; size?: number; danger?: boolean }) {
  const backgroundColor = danger ? palette.redTint : palette.limeTint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={danger ? palette.red : palette.navy} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
