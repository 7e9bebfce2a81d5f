export const PALETTES = {
  dark: {
    background: '#071427',
    surface: '#12223B',
    capsule: '#0F2038',
    selected: '#162D4F',
    border: '#1D3251',
    overlay: '#0F2038',
    text: '#EAF2FF',
    secondaryText: '#9DB2D6',
    accentText: '#5A9CFF',
    accentFill: '#1F66E0',
    onAccent: '#FFFFFF',
    dangerText: '#FF7B7B',
    dangerFill: '#C53030',
    dangerSurface: '#3A1B28',
    warningText: '#FFC857',
    warningSurface: '#352C14',
    pressed: 'rgba(234, 242, 255, 0.12)',
    hovered: 'rgba(234, 242, 255, 0.06)',
    backdrop: 'rgba(2, 7, 16, 0.66)',
  },
  light: {
    background: '#F5F9FF',
    surface: '#E6EFFD',
    capsule: '#E6EFFD',
    selected: '#CBE0FF',
    border: '#D3E1F7',
    overlay: '#FFFFFF',
    text: '#0E1826',
    secondaryText: '#4F5F77',
    accentText: '#0A55CC',
    accentFill: '#0B5FE0',
    onAccent: '#FFFFFF',
    dangerText: '#B82626',
    dangerFill: '#C53030',
    dangerSurface: '#FDE4E4',
    warningText: '#7A5200',
    warningSurface: '#FFEFC2',
    pressed: 'rgba(6, 48, 128, 0.12)',
    hovered: 'rgba(6, 48, 128, 0.06)',
    backdrop: 'rgba(14, 24, 38, 0.40)',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, full: 999 };

export const SIZES = {
  gutter: 12,
  touchTarget: 44,
  control: 48,
  tabBar: 68,
  pageWidth: 768,
  wideLayoutWidth: 720,
};

/** How far a list renders beyond its viewport: FlashList's default on a phone, which it doubles on the web. */
export const LIST_DRAW_DISTANCE = 250;

export const TYPOGRAPHY = {
  metadata: { fontSize: 11, lineHeight: 15 },
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  preview: { fontSize: 13, lineHeight: 18 },
  subtitle: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  title: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  header: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  dialogTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  welcome: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -1 },
};

/** Limits the system's text scaling inside controls that have a fixed height. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
export const ANIMATION_DURATION_MS = 220;
export const FLOATING_SHADOW = '0 8px 24px rgba(2, 10, 26, 0.28)';
