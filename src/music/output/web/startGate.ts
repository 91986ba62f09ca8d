/** Any sample over -120 dBFS counts as sound. */
const SENSITIVITY = 1e6;
/** Critically damped: a step comes out as a ramp of about 20 ms, with no overshoot. */
const RAMP = { type: 'lowpass', frequency: 40, Q: -6.02 } as const;
/** The gate then stays open, so that it can never shut on a rest in the music. */
const LATEST_OPENING_SEC = 0.2;

/**
 * A noise gate that ramps an element in from its first sample. No script can time that ramp: an element begins
 * to sound up to an output buffer either side of when it is expected, and the page may be busy just then.
 */
export class StartGate {
  /** The element's sound goes through this. */
  readonly node: GainNode;
  /** From 0 to 1: how far the gate is open. */
  private readonly opening: AudioNode;
  private readonly holdOpen: ConstantSourceNode;

  constructor(source: AudioNode) {
    const { context } = source;
    // Its ringing keeps a wave's own zero samples from counting as silence.
    const sidechain = new BiquadFilterNode(context, {
      type: 'allpass',
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    this.holdOpen = new ConstantSourceNode(context, { offset: 0 });
    this.holdOpen.connect(sidechain);
    this.holdOpen.start();
    this.opening = source
      .connect(sidechain)
      .connect(new GainNode(context, { gain: SENSITIVITY }))
      .connect(new WaveShaperNode(context, { curve: [1, 0, 1] }))
      .connect(new BiquadFilterNode(context, RAMP));
    this.node = new GainNode(context, { gain: 0 });
    this.opening.connect(this.node.gain);
  }

  /** To be called as the element is started. */
  expectSound(): void {
    // More than any sample, so that the two never cancel.
    this.holdOpen.offset.setValueAtTime(10, this.node.context.currentTime + LATEST_OPENING_SEC);
  }

  /** Shuts the other gate as this one opens, so that the two always add up to 1. */
  duck(other: StartGate): void {
    this.opening.connect(new GainNode(this.node.context, { gain: -1 })).connect(other.node.gain);
  }

  dispose(): void {
    this.holdOpen.stop();
    this.opening.disconnect();
    this.node.disconnect();
  }
}
