export const demoText = {
  weddingName: 'Demo wedding',
  moments: {
    prelude: { name: 'Prelude', note: 'Fade when the guests are seated.' },
    entrance: { name: 'Entrance', note: 'Start when the doors open.' },
    vows: { name: 'Vows', note: 'Wait for the rings.' },
    signing: { name: 'Signing', note: 'Repeats until the register is signed.' },
    recessional: { name: 'Recessional', note: 'Start straight after the kiss.' },
  },
  badge: 'Demo',
  exit: 'Exit demo',
  edited: {
    title: 'Keep your work?',
    message: 'You have changed the demo, and it has no backup.',
    keepSwitch: 'Keep it as a wedding',
    ifKept: 'All its moments and songs stay, the samples too.',
    ifKeptOverCap:
      'It stays whole beside your own wedding, and is read-only until you choose to edit it instead.',
    ifDiscarded: 'Your changes, and the songs that you added, go for good.',
    keep: 'Keep my work',
    discard: 'Discard my work',
  },
  open: 'Show walkthrough',
  close: 'Close walkthrough',
  next: 'Next tip',
  tips: {
    timeline: 'Your day is a timeline of moments. The times are a guide: music always waits for a tap.',
    crossfade:
      'Open Prelude to see its tracks crossfade and loop. A crossfade can last from 1 to 10 seconds.',
    goLive: 'Now run the ceremony: tap Go Live, then Start Live Mode.',
    play: 'Tap the green button. Nothing sounds until you do.',
    crossfadeThenFade: 'Hear the tracks crossfade, then tap Fade Out. One tap does it.',
    fade: 'Listen a little, then tap Fade Out. One tap does it.',
    countdown: 'The countdown shows the seconds left. Too soon? Bring it back.',
    cued: 'The next moment waits for you. Play it, go back, or tap Exit.',
    resume: 'The music keeps its place. Tap Resume to carry on.',
    end: 'That is the end of the day. Tap Exit for a last tip.',
    leaving: 'The music never stops dead.',
    rehearsal: 'A rehearsal never asks first, and leaves no trace in Live Mode.',
    finish:
      'To confirm each fade first, turn on “Ask before fading” on Go Live. Exit the demo to plan your day.',
  },
};
