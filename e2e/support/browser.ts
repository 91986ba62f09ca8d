import { findChromium } from '../../scripts/support/programs';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const UNWANTED_FEATURES = [
  // The address bar's pop-ups cost every new profile over a second of CPU.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // This flag replaces Playwright's own, which keeps Chromium steady and off the network.
  'AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose',
  'PaintHolding,ThirdPartyStoragePartitioning,TcpPortRandomizationWin,SuppressFullscreenFromUnfocusedView',
  'AimEnabled,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,LensOverlay,MediaRouter',
  'NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', `--disable-features=${UNWANTED_FEATURES.join()}`],
};
