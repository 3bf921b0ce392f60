const screen = (name, widthPx, heightPx, pxPerMm, topPx = 0, bottomPx = 0) => ({
  name,
  widthPx,
  heightPx,
  pxPerMm,
  topPx,
  bottomPx,
});

/** The screens that the app is checked against. */
const SCREENS = [
  screen('iPhone SE 3', 375, 667, 6.42, 20),
  screen('iPhone 13 mini', 375, 812, 6.51, 50, 34),
  screen('iPhone 15', 393, 852, 6.04, 59, 34),
  screen('iPhone 16 Pro Max', 440, 956, 6.04, 62, 34),
  screen('Galaxy S24', 360, 780, 5.46, 28, 16),
  screen('Pixel 7', 411, 914, 6.27, 52, 24),
  screen('iPad mini 6', 744, 1133, 6.42, 24, 20),
  screen('iPad 10', 820, 1180, 5.2, 24, 20),
  screen('24-inch monitor', 1920, 1080, 3.61),
];

/** Each screen both ways up, as a calibrated field at 60 Hz. */
export const FIELDS = SCREENS.flatMap(({ widthPx, heightPx, pxPerMm, topPx, bottomPx }) => {
  const shared = { pxPerMm, calibrated: true, frameHz: 60 };
  return [
    { ...shared, widthPx, heightPx, insetXPx: 0, insetYPx: topPx },
    { ...shared, widthPx: heightPx, heightPx: widthPx, insetXPx: topPx, insetYPx: Math.min(bottomPx, 21) },
  ];
});
