import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../theme';

function gearPath(): string {
  const tooth = [
    [-0.3, 7.2],
    [-0.19, 10],
    [0.19, 10],
    [0.3, 7.2],
  ];
  const corners = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((index) =>
    tooth.map(([offset, radius]) => {
      const angle = (index * Math.PI) / 4 + offset;
      return `${(12 + radius * Math.cos(angle)).toFixed(2)} ${(12 + radius * Math.sin(angle)).toFixed(2)}`;
    }),
  );
  return `M${corners.join('L')}Z M15 12a3 3 0 1 1-6 0a3 3 0 1 1 6 0`;
}

const PATHS = {
  bars: 'M4 20v-7h3.5v7zM10.25 20V4h3.5v16zM16.5 20V9H20v11z',
  heart: 'M12 20.5C7 17 3 13.5 3 9a4.8 4.8 0 0 1 9-2.3A4.8 4.8 0 0 1 21 9c0 4.5-4 8-9 11.5z',
  gear: gearPath(),
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  close: 'M6 6l12 12M18 6L6 18',
  lock: 'M5.5 11h13v9.5h-13zM8 11V7.5a4 4 0 0 1 8 0V11',
  eye: 'M2.5 12c2.2-4.3 5.4-6.5 9.5-6.5s7.3 2.2 9.5 6.5c-2.2 4.3-5.4 6.5-9.5 6.5S4.7 16.3 2.5 12zM15 12a3 3 0 1 1-6 0a3 3 0 1 1 6 0',
  phone: 'M8.5 2.5h7a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM10.5 18.5h3',
  info: 'M21.5 12a9.5 9.5 0 1 1-19 0a9.5 9.5 0 1 1 19 0M12 11v6M12 7.3v.4',
  pulse: 'M2.5 13h4l3-8 5 14 3-6h4',
  medal: 'M17.5 15a5.5 5.5 0 1 1-11 0a5.5 5.5 0 1 1 11 0M9 10.3L5.5 3h4l2.5 5 2.5-5h4L15 10.3',
  calendar: 'M6 5h12a2 2 0 0 1 2 2v11.5a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8.5 3v4M15.5 3v4',
  shoe: 'M3 7l3.5 2.5L10 7c1.5 3.5 4.5 5.5 8.5 6.5 1.8.5 2.5 1.7 2.5 4.5H3zM3 15h9',
  route: 'M8 18a2 2 0 1 1-4 0a2 2 0 1 1 4 0M20 6a2 2 0 1 1-4 0a2 2 0 1 1 4 0M8 18h7a3 3 0 0 0 0-6H9a3 3 0 0 1 0-6h7',
  list: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
  down: 'M5 9l7 7 7-7',
  up: 'M5 15l7-7 7 7',
  alert: 'M21.5 12a9.5 9.5 0 1 1-19 0a9.5 9.5 0 1 1 19 0M12 7v6M12 16.5v.5',
};

export type IconName = keyof typeof PATHS;

export function Icon({ name, tone = 'accent', size = 24 }: { name: IconName; tone?: Tone; size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
