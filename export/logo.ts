/** SVG paths in a square of the given size, stroked with round caps. */
export const LOGO = {
  size: 120,
  corners: {
    path: 'M5 36V19A14 14 0 0 1 19 5H36 M84 5H101A14 14 0 0 1 115 19V36 M115 84V101A14 14 0 0 1 101 115H84 M36 115H19A14 14 0 0 1 5 101V84',
    strokeWidth: 7,
  },
  bars: {
    path: 'M30 88V74 M45 88V52 M60 88V33 M75 88V58 M90 88V70',
    strokeWidth: 10,
  },
};
