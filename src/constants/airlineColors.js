// Badge fills, each dark enough for white text.
const COLORS_BY_CODE = {
  '6E': '#24338A',
  AI: '#B4202B',
  QP: '#BE4E0B',
  SG: '#9E1B32',
  IX: '#A8431B',
  EK: '#B3161C',
  QR: '#5C0632',
  EY: '#77602A',
  SQ: '#1D3C78',
  TG: '#51277D',
};
const OTHER_COLORS = ['#0F5F6B', '#3B4A8C', '#6B3074', '#1F6141', '#8A3B2A', '#44506A'];

export default function getAirlineColor(code) {
  const index = (code.charCodeAt(0) + code.charCodeAt(1)) % OTHER_COLORS.length;
  return COLORS_BY_CODE[code] ?? OTHER_COLORS[index];
}
