import { findChromium } from '../../scripts/support/programs';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
