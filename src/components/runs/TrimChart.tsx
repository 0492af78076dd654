import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Profile } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { formatClock } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { MARGIN } from '../charts/axis';
import { Canvas, useWidth, type Spot } from '../charts/Canvas';
import { ProfilePlots } from '../charts/ProfileChart';
import { profileScale } from '../charts/profileScale';

type End = 'from' | 'to';

const KNOB = { width: 14, height: 36 };

/** What one swipe of VoiceOver moves. The fields beneath go to the second. */
const SPOKEN_STEP_SEC = 15;

interface Props {
  profile: Profile;
  totalSec: number;
  seconds: Record<End, number>;
  units: Units;
  onMove: (end: End, atSec: number) => void;
}

/** The run's chart with a handle at each end of what is kept. A finger takes the nearer one. */
export function TrimChart({ profile, totalSec, seconds, units, onMove }: Props) {
  const { colors, radius } = useTheme();
  const box = useWidth();
  const scale = useMemo(() => profileScale(profile, units, box.width), [profile, units, box.width]);
  const [chosen, setChosen] = useState<End>('to');
  const held = useRef<End>('to');
  const plotWidth = box.width - MARGIN.left - MARGIN.right;
  const xOf = (atSec: number) => MARGIN.left + (atSec / totalSec) * plotWidth;
  const [fromX, toX] = [xOf(seconds.from), xOf(seconds.to)];
  const band = { position: 'absolute', top: MARGIN.top, height: scale.height - MARGIN.top - MARGIN.bottom } as const;
  const veil = { ...band, backgroundColor: colors.card, opacity: 0.75 };

  function grab({ x }: Spot) {
    held.current = Math.abs(x - fromX) < Math.abs(x - toX) || x < fromX ? 'from' : 'to';
    setChosen(held.current);
  }

  return (
    <Canvas
      summary={chosen === 'from' ? t('Where the run starts') : t('Where the run ends')}
      box={box}
      height={scale.height}
      onGrab={grab}
      onPoint={({ x }) => onMove(held.current, ((x - MARGIN.left) / plotWidth) * totalSec)}
      steps={{
        index: Math.ceil(seconds[chosen] / SPOKEN_STEP_SEC),
        count: Math.ceil(totalSec / SPOKEN_STEP_SEC) + 1,
        text: formatClock(seconds[chosen]),
        onStep: (index) => onMove(chosen, index * SPOKEN_STEP_SEC),
      }}
    >
      <ProfilePlots scale={scale} />
      <View style={{ ...veil, left: MARGIN.left, width: fromX - MARGIN.left }} />
      <View style={{ ...veil, left: toX, right: 0 }} />
      {[fromX, toX].map((x, place) => (
        <View
          key={place}
          style={{
            ...band,
            left: x - 1,
            width: 2,
            backgroundColor: colors.accent,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <View style={{ ...KNOB, borderRadius: radius.md, backgroundColor: colors.accent }} />
        </View>
      ))}
    </Canvas>
  );
}
