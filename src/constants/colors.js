const colors = {
  primary: '#1A1A2E',
  primaryRaised: '#2A2A44',
  primaryLight: '#35345A',
  // A fill under navy text, or text on navy. Too pale for text on a light surface.
  accent: '#D4B06A',
  accentText: '#7A6020',
  accentSurface: '#F5E7C6',
  accentTint: '#FDF8E9',
  accentGlow: 'rgba(212, 176, 106, 0.1)',
  accentOutline: 'rgba(212, 176, 106, 0.45)',
  background: '#FAF3E1',
  surface: '#FFFFFF',
  border: '#EADCB8',
  inputBorder: '#CDB987',
  skeleton: '#F1E7CD',
  disabled: '#E4E0D5',
  backdrop: 'rgba(26, 26, 46, 0.6)',
  shadow: 'rgba(26, 26, 46, 0.25)',
  transparent: 'transparent',

  text: '#1A1A2E',
  textMuted: '#625E6B',
  textInverse: '#FFFFFF',
  textMutedInverse: '#B9B8CC',

  success: '#146C43',
  successSurface: '#DDF5E7',
  successInverse: '#7EE2A8',
  warning: '#8A4B00',
  warningSurface: '#FEF0C7',
  error: '#B42318',
  errorSurface: '#FEE4E2',
  info: '#1D4ED8',
  infoSurface: '#DBEAFE',
  star: '#B08A2E',
  womenOnly: '#B0286C',
};

/** Text and fill colours of pills and notices. */
export const tones = {
  success: { color: 'success', surface: colors.successSurface },
  warning: { color: 'warning', surface: colors.warningSurface },
  error: { color: 'error', surface: colors.errorSurface },
  info: { color: 'info', surface: colors.infoSurface },
  accent: { color: 'accentText', surface: colors.accentSurface },
  neutral: { color: 'textMuted', surface: colors.disabled },
};

export default colors;
