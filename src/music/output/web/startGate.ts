/** Any sample over -120 dBFS counts as sound. */
const SENSITIVITY = 1e6;
/** Critically damped: a step comes out as a ramp of about 20 ms, with no overshoot. */
const RAMP = { type: 'lowpass', frequency: 40, Q: -6.02 } as const;
/** From this long after a start the gate is held open, so that it cannot close on a silence in the music. */
const HOLD_OPEN_AFTER_SEC = 0.2;

/**
 * A noise gate that ramps an element in from its first sample. No script can time that ramp: an element begins
 * to sound up to an output buffer either side of when it is expected, and the page may be busy just then.
 */
export class StartGate {
  /** The element's sound goes through this. */
  readonly node: GainNode;
  /** From 0 to 1: how far the gate is open. */
  private readonly envelope: AudioNode;
  private readonly holdOpen: ConstantSourceNode;

  constructor(source: AudioNode) {
    const { context } = source;
    // The filter smears the signal, so that a single zero sample does not count as silence.
    const sidechain = new BiquadFilterNode(context, {
      type: 'allpass',
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    this.holdOpen = new ConstantSourceNode(context, { offset: 0 });
    this.holdOpen.connect(sidechain);
    this.holdOpen.start();
    this.envelope = source
      .connect(sidechain)
      .connect(new GainNode(context, { gain: SENSITIVITY }))
      .connect(new WaveShaperNode(context, { curve: [1, 0, 1] }))
      .connect(new BiquadFilterNode(context, RAMP));
    this.node = new GainNode(context, { gain: 0 });
    this.envelope.connect(this.node.gain);
  }

  /** To be called as the element is started. */
  expectSound(): void {
    // Larger than any sample, so that the audio can never cancel it to zero.
    this.holdOpen.offset.setValueAtTime(10, this.node.context.currentTime + HOLD_OPEN_AFTER_SEC);
  }

  /** Shuts the other gate as this one opens, so that the two always add up to 1. */
  duck(other: StartGate): void {
    this.envelope.connect(new GainNode(this.node.context, { gain: -1 })).connect(other.node.gain);
  }

  dispose(): void {
    this.holdOpen.stop();
    this.envelope.disconnect();
    this.node.disconnect();
  }
}
