const scales = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { sm: 4, md: 10, lg: 16 },
  touchTarget: 44,
  type: {
    largeTitle: { fontSize: 32, fontWeight: '700' },
    figure: { fontSize: 28, fontWeight: '700' },
    title: { fontSize: 22, fontWeight: '700' },
    headline: { fontSize: 17, fontWeight: '600' },
    body: { fontSize: 17, fontWeight: '400' },
    callout: { fontSize: 15, fontWeight: '400' },
    caption: { fontSize: 13, fontWeight: '400' },
    axis: { fontSize: 11, fontWeight: '400' },
  },
} as const;

const lightColors = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#E9E9EE',
  raised: '#FFFFFF',
  separator: '#DCDCE1',
  text: '#111114',
  secondary: '#62626A',
  accent: '#C23A0A',
  onAccent: '#FFFFFF',
  accentWash: '#FDECE3',
  accentSoft: '#EBA07E',
  error: '#C4162A',
  /** Below Z1, then Z1 to Z5. */
  zones: ['#AEAEB5', '#F8CDB6', '#F2A177', '#E5703A', '#C23A0A', '#7A2104'],
};

const darkColors: typeof lightColors = {
  background: '#000000',
  card: '#1C1C1E',
  fill: '#2C2C2F',
  raised: '#56565B',
  separator: '#38383B',
  text: '#F5F5F7',
  secondary: '#A2A2AA',
  accent: '#FF8549',
  onAccent: '#1A0900',
  accentWash: '#33190C',
  accentSoft: '#A3562E',
  error: '#FF7B80',
  zones: ['#636369', '#6B3519', '#A34C1E', '#DB6427', '#FF8F57', '#FFCDB0'],
};

export const lightTheme = { ...scales, colors: lightColors };
export const darkTheme = { ...scales, colors: darkColors };

export type Theme = typeof lightTheme;

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {
    colors: Theme['colors'];
  }
}
