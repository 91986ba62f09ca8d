import type { Channel, Mixer } from './mixer';

/** Three decks for the current moment, three for one that is ramping down, the anchor and a spare. */
const POOL_SIZE = 8;

export interface Lease {
  element: HTMLAudioElement;
  channel: Channel;
  /** Resumes the mixer. Call before every `play()`. */
  wake(): void;
  giveBack(): void;
}

interface Slot {
  element: HTMLAudioElement;
  isLent: boolean;
  isUnlocked: boolean;
}

/**
 * WebKit refuses `play()` long after a tap, except on an element that was loaded or played during one. So a few
 * elements are unlocked at the first tap, and reused for every track. The mixer's context must be started once
 * during a tap too.
 */
export class ElementPool {
  private readonly slots: Slot[] = [];
  private mixer?: Mixer;

  constructor(private readonly createMixer: () => Mixer) {}

  /** To be called while a tap or a key press is being handled. */
  unlock(): void {
    while (this.slots.length < POOL_SIZE) this.addSlot();
    const locked = this.slots.filter(({ isUnlocked }) => !isUnlocked);
    for (const slot of locked) {
      slot.isUnlocked = true;
      if (!slot.isLent) slot.element.load();
      else if (slot.element.paused) {
        // Cued before any tap, as when Live Mode is reopened. Loading it again would lose its place.
        slot.element.play().catch(() => {});
        slot.element.pause();
      }
    }
    if (locked.length === 0 && !this.isInUse()) return;
    const mixer = this.wakeMixer();
    if (!this.isInUse()) mixer.sleep();
  }

  lend(): Lease {
    const mixer = this.wakeMixer();
    const slot = this.slots.find(({ isLent }) => !isLent) ?? this.addSlot();
    const { element } = slot;
    slot.isLent = true;
    const channel = mixer.connect(element);
    return {
      element,
      channel,
      wake: mixer.wake,
      giveBack: () => {
        element.pause();
        channel.disconnect();
        element.loop = false;
        element.removeAttribute('src');
        element.load();
        slot.isLent = false;
        if (!this.isInUse()) mixer.sleep();
      },
    };
  }

  private wakeMixer(): Mixer {
    this.mixer ??= this.createMixer();
    this.mixer.wake();
    return this.mixer;
  }

  private isInUse(): boolean {
    return this.slots.some(({ isLent }) => isLent);
  }

  private addSlot(): Slot {
    const element = new Audio();
    element.preload = 'auto';
    // A gain node hears only silence from another origin's file unless it was fetched with CORS.
    element.crossOrigin = 'anonymous';
    const slot = { element, isLent: false, isUnlocked: false };
    this.slots.push(slot);
    return slot;
  }
}
