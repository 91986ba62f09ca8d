export { colors, tones, type Tone } from './colors';
export { opacity, radii, sizes, spacing } from './layout';
export { typography } from './typography';
