export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { sm: 4, md: 8, lg: 12, xl: 16, round: 999 } as const;

export const sizes = {
  /** The smallest side of anything that can be tapped. */
  target: 44,
  liveTarget: 72,
  header: 56,
  /** A window narrower than this is a small phone's. */
  phone: 375,
  /** From this window width up, screens lay out in two columns. */
  tablet: 768,
  column: 680,
  wideColumn: 1120,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
