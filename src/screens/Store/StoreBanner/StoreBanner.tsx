import Svg from 'react-native-svg';

import { NailGroup } from '../../../components/nail/NailGroup/NailGroup';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FadeInView } from '../../../components/ui/FadeInView/FadeInView';
import { Tile } from '../../../components/ui/Tile/Tile';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import type { DesignOptions } from '../../../types';
import { styles } from './StoreBanner.style';

const NAILS: { options: DesignOptions; transform: string }[] = [
  {
    options: { colorId: 'milky_pink', shape: 'squoval', length: 'medium', style: 'french' },
    transform: 'translate(-320 22) rotate(-12) scale(0.92)',
  },
  {
    options: { colorId: 'hot_pink', shape: 'oval', length: 'medium', style: 'aura' },
    transform: 'translate(-160 4) rotate(-6)',
  },
  {
    options: { colorId: 'cherry_red', shape: 'almond', length: 'long', style: 'plain' },
    transform: 'translate(0 -2)',
  },
  {
    options: { colorId: 'deep_plum', shape: 'coffin', length: 'long', style: 'cat_eye' },
    transform: 'translate(160 6) rotate(6) scale(0.94)',
  },
  {
    options: { colorId: 'violet', shape: 'stiletto', length: 'long', style: 'ombre' },
    transform: 'translate(320 22) rotate(12) scale(0.92)',
  },
];

export function StoreBanner({ title }: { title: string }) {
  const { isCompact } = useLayoutMetrics();
  return (
    <FadeInView>
      <Tile style={styles.banner}>
        <Svg aria-hidden width="100%" height={isCompact ? 48 : 98} viewBox="-410 -238 820 282">
          {NAILS.map(({ options, transform }) => (
            <NailGroup key={transform} kind="hand" options={options} transforms={[transform]} />
          ))}
        </Svg>
        <AppText variant={isCompact ? 'bodyStrong' : 'button'} color="ink" isCentered>
          {title}
        </AppText>
      </Tile>
    </FadeInView>
  );
}
