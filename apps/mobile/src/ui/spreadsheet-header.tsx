import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { createThemedStyles, useTheme } from './theme';
import { RADIUS } from './tokens';

/** The widths of the bars that represent each row's three cells. */
const BAR_WIDTHS = [
  [44, 38, 22],
  [32, 38, 30],
  [40, 38, 16],
];
const ROW_HEIGHT = 30;

interface SpreadsheetHeaderProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** A drawing of a spreadsheet with an icon badge, above a centered title and message. */
export function SpreadsheetHeader({ icon, title, message }: SpreadsheetHeaderProps) {
  const styles = useStyles();
  const illustration = (
    <View aria-hidden style={styles.illustration}>
      <SpreadsheetDrawing />
      <View style={styles.badge}>
        <Icon icon={icon} size={24} color="onPrimary" />
      </View>
    </View>
  );
  // The wrapper keeps `EmptyState` from growing to fill the scroll view.
  return (
    <View>
      <EmptyState illustration={illustration} title={title} message={message} />
    </View>
  );
}

function SpreadsheetDrawing() {
  const { colors } = useTheme();
  return (
    <Svg width={224} height={148} viewBox="-14 -14 224 148">
      <Rect
        width={196}
        height={120}
        rx={16}
        fill={colors.accentSubtle}
        transform="rotate(5 98 60)"
      />
      <G transform="rotate(-4 98 60)" strokeLinecap="round">
        <Rect width={196} height={120} rx={16} fill={colors.surface} stroke={colors.border} />
        <Path d="M0 60H196M0 90H196M74 30V120M138 30V120" stroke={colors.border} />
        <Path d="M0 30V16A16 16 0 0 1 16 0H180A16 16 0 0 1 196 16V30Z" fill={colors.accent} />
        <Path d="M17 16h28M87 16h24M151 16h22" stroke={colors.onAccent} strokeWidth={6} />
        {BAR_WIDTHS.map(([firstWidth, secondWidth, thirdWidth], rowIndex) => (
          <Path
            key={rowIndex}
            d={`M17 45h${firstWidth}M87 45h${secondWidth}M151 45h${thirdWidth}`}
            transform={`translate(0 ${rowIndex * ROW_HEIGHT})`}
            stroke={colors.border}
            strokeWidth={6}
          />
        ))}
      </G>
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { marginTop: -16 },
  badge: {
    position: 'absolute',
    end: -8,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: RADIUS.full,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
