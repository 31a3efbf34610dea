import { Image, View } from 'react-native';

import briefcase from '../../assets/illustrations/briefcase.png';
import flatShoe from '../../assets/illustrations/flat-shoe.png';
import handbag from '../../assets/illustrations/handbag.png';
import highHeeledShoe from '../../assets/illustrations/high-heeled-shoe.png';
import hikingBoot from '../../assets/illustrations/hiking-boot.png';
import mansShoe from '../../assets/illustrations/mans-shoe.png';
import runningShoe from '../../assets/illustrations/running-shoe.png';
import womansBoot from '../../assets/illustrations/womans-boot.png';
import womansSandal from '../../assets/illustrations/womans-sandal.png';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

const PICTURES = {
  briefcase: { source: briefcase, backgroundColor: '#DCE6EE' },
  flatShoe: { source: flatShoe, backgroundColor: '#F0E3DA' },
  handbag: { source: handbag, backgroundColor: '#E6E0EE' },
  highHeeledShoe: { source: highHeeledShoe, backgroundColor: '#F1DFE0' },
  hikingBoot: { source: hikingBoot, backgroundColor: '#DFE6D9' },
  mansShoe: { source: mansShoe, backgroundColor: '#E9DFD2' },
  runningShoe: { source: runningShoe, backgroundColor: '#DCE6EE' },
  womansBoot: { source: womansBoot, backgroundColor: '#F0E3DA' },
  womansSandal: { source: womansSandal, backgroundColor: '#DFE6D9' },
};

const CARD_SIZE = 110;
const PICTURE_SIZE = 80;

type PictureName = keyof typeof PICTURES;

interface PictureCardProps {
  name: PictureName;
  position: 'tiltedLeft' | 'upright' | 'tiltedRight';
}

function PictureCard({ name, position }: PictureCardProps) {
  const styles = useStyles();
  const { source, backgroundColor } = PICTURES[name];
  return (
    <View style={[styles.card, styles[position], { backgroundColor }]}>
      <Image source={source} alt="" style={styles.picture} />
    </View>
  );
}

interface IllustrationProps {
  pictures?: readonly [left: PictureName, center: PictureName, right: PictureName];
}

/** Three fanned photo cards. Transforms position them, so they do not mirror in RTL layouts. */
export function Illustration({
  pictures = ['hikingBoot', 'mansShoe', 'womansBoot'],
}: IllustrationProps) {
  const styles = useStyles();
  const [left, center, right] = pictures;
  return (
    <View aria-hidden style={styles.container}>
      <PictureCard name={left} position="tiltedLeft" />
      <PictureCard name={right} position="tiltedRight" />
      <PictureCard name={center} position="upright" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'center', width: CARD_SIZE, height: CARD_SIZE + SPACING.xxl },
  card: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: CARD_SIZE,
    height: CARD_SIZE,
    borderRadius: RADIUS.card,
    borderWidth: 4,
    borderColor: colors.surface,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.12)',
  },
  tiltedLeft: { top: SPACING.lg, transform: [{ translateX: -94 }, { rotate: '-9deg' }] },
  upright: { top: 0 },
  tiltedRight: { top: SPACING.lg, transform: [{ translateX: 94 }, { rotate: '9deg' }] },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
}));
