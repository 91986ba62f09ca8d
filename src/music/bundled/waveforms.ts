export { default as waveforms } from '../../../assets/demo/waveforms.json';
