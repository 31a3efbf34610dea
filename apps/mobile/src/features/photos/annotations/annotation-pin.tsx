import { LIGHT_COLORS } from '@shoe-repair/domain/color-tokens';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text';
import { RADIUS } from '../../../ui/tokens';

interface AnnotationPinProps {
  index: number;
  variant: 'legend' | 'photo' | 'selected';
}

export function AnnotationPin({ index, variant }: AnnotationPinProps) {
  return (
    <View style={[styles.pin, variant !== 'legend' && styles.raised, styles[variant]]}>
      <Text
        allowFontScaling={false}
        variant={variant === 'legend' ? 'caption' : 'small'}
        weight="bold"
        align="center"
        color={variant === 'selected' ? 'accent' : 'onAccent'}
      >
        {index + 1}
      </Text>
    </View>
  );
}

// A pin must contrast with the photo, which is the same in both themes.
const { accent, onAccent } = LIGHT_COLORS;

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: accent,
  },
  raised: { borderWidth: 2, boxShadow: '0 2px 6px rgba(0, 0, 0, 0.35)' },
  legend: { width: 22, height: 22 },
  photo: { width: 30, height: 30, borderColor: onAccent },
  selected: { width: 36, height: 36, borderColor: accent, backgroundColor: onAccent },
});
