/** Colour schemes of the drawing that stands for a hotel without a photo. */
export const HOTEL_PALETTES = [
  { sky: '#F6C78B', wall: '#FFF6E8', roof: '#A6472E', ground: '#4F9DA6' },
  { sky: '#BFDDEA', wall: '#F3D27A', roof: '#A6472E', ground: '#4F9DA6' },
  { sky: '#F4D9D0', wall: '#E9A98B', roof: '#7B3F3A', ground: '#8DAA7B' },
  { sky: '#CFE5D3', wall: '#FFFDF5', roof: '#35566B', ground: '#6E9B6A' },
  { sky: '#D9D6F0', wall: '#FBEFD5', roof: '#4B4775', ground: '#C9A86A' },
];

export const SCENERY_COLORS = {
  sun: '#FFF3D1',
  window: '#54505F',
  leaf: '#2F6B4F',
  trunk: '#6B4A32',
};
