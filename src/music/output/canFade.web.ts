/** Browsers on iPhone and iPad ignore `volume`. Some echo the value back, so they are also known by name. */
export function canFade(): boolean {
  const probe = new Audio();
  probe.volume = 0.5;
  const isAppleTouchDevice =
    /iPhone|iPad|iPod|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1;
  return probe.volume === 0.5 && !isAppleTouchDevice;
}
