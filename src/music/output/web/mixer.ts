import { StartGate } from './startGate';

/** Long enough to smooth the steps between levels that arrive one output buffer apart. */
const SMOOTHING_SEC = 0.01;
/** After 30 s of pure silence Chromium closes its output, and the next Play would wait for it to reopen. */
const NOT_QUITE_SILENCE = 1e-10;

/** Connects one media element to the output while it plays one file. */
export interface Channel {
  setLevel(level: number): void;
  gate?: StartGate;
  disconnect(): void;
}

/** Where the media elements' sound goes. */
export interface Mixer {
  connect(element: HTMLAudioElement): Channel;
  wake(): void;
  sleep(): void;
}

/** Each element plays straight to the speaker, at its own `volume`. */
export const directMixer: Mixer = {
  connect: (element) => ({ setLevel: (level) => (element.volume = level), disconnect() {} }),
  wake() {},
  sleep() {},
};

/**
 * Every element plays through a gain node into one output stream, whatever its rate or channels. So all start
 * with the same short delay, levels glide, and fades work where `volume` is ignored.
 */
export function createGainMixer(): Mixer {
  // The smallest buffers crackle on a phone, and the largest make joins less exact.
  const context = new AudioContext({ latencyHint: 'balanced' });
  const keepAwake = new ConstantSourceNode(context, { offset: NOT_QUITE_SILENCE });
  keepAwake.connect(context.destination);
  keepAwake.start();
  // An element can be given a source node only once.
  const sources = new Map<HTMLAudioElement, AudioNode>();
  // A call can stop the graph and leave the elements running on unheard.
  context.addEventListener('statechange', () => {
    if (context.state === 'interrupted') for (const element of sources.keys()) element.pause();
  });
  return {
    connect(element) {
      const source = sources.get(element) ?? context.createMediaElementSource(element);
      sources.set(element, source);
      // Muted until it plays: a source that is connected again can give one stale block of its last song.
      const [gate, node] = [new StartGate(source), new GainNode(context, { gain: 0 })];
      source.connect(node).connect(gate.node).connect(context.destination);
      return {
        gate,
        setLevel(level) {
          if (element.paused) node.gain.cancelScheduledValues(0).setValueAtTime(level, 0);
          else node.gain.setTargetAtTime(level, context.currentTime, SMOOTHING_SEC);
        },
        disconnect() {
          source.disconnect();
          gate.dispose();
        },
      };
    },
    // A refusal shows as a player that does not move, which the engine deals with.
    wake: () => void context.resume().catch(() => {}),
    sleep: () => void context.suspend().catch(() => {}),
  };
}

/** Browsers on iPhone and iPad ignore `volume`. Some still return the value set, so the user agent is checked too. */
function ignoresVolume(): boolean {
  const probe = new Audio();
  probe.volume = 0.5;
  const isAppleTouchDevice =
    /iPhone|iPad|iPod|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1;
  return probe.volume !== 0.5 || isAppleTouchDevice;
}

/** WebKitGTK plays too fast through a gain node, so WebKit uses one only where `volume` is ignored. */
export const usesGainNodes = (): boolean => !navigator.vendor.startsWith('Apple') || ignoresVolume();
