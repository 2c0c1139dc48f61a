import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  about?: string;
  children?: ReactNode;
}

/** A card with a heading. */
export function Section({ icon, title, about, children }: Props) {
  return (
    <Card>
      <View style={layout.row}>
        <IconBadge name={icon} size={40} />
        <AppText role="heading" aria-level={2} variant="heading" style={layout.fill}>
          {title}
        </AppText>
      </View>
      {about ? <AppText variant="small">{about}</AppText> : null}
      {children}
    </Card>
  );
}
