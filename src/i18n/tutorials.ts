/** The captions are drawn into the videos, so `npm run tutorials` must follow any change to them. */
export const tutorialsText = {
  title: 'Tutorials',
  length: (seconds: number): string => `${seconds} s`,
  captions: 'Captions',
  video: (title: string): string => `Video: ${title}`,
  loading: 'Loading the video',
  failed: 'The video could not be played. Its captions say the same.',
  tutorials: {
    timeline: {
      title: 'Build your timeline',
      about: 'Moments, their order and their music',
      captions: [
        'Your day is a timeline of moments. Start from a typical running order.',
        'Hold a moment’s number, and drag to move it.',
        'Open a moment, and give it a time if you like. Nothing plays by the clock.',
        'Tap Add Tracks to give it music.',
        'Use your own files, your music library or the free Originals.',
        'A green badge means that the moment is ready to play offline.',
        'Tap Add moment for anything else in your day.',
      ],
    },
    crossfade: {
      title: 'Set a crossfade',
      about: 'Blend one track into the next',
      captions: [
        'A crossfade blends one track into the next. Open a moment to set it.',
        'Choose from 1 to 10 seconds. The picture shows the overlap.',
        'Tap Hear the crossfade to listen to the join.',
        'One track falls while the next one rises.',
        'Turn it off, and the tracks follow each other with no gap.',
      ],
    },
    live: {
      title: 'Live Mode and Fade Out',
      about: 'One tap, and a countdown to silence',
      captions: [
        'On the day, tap Go Live, go through the checklist and start.',
        'Nothing plays until you press the green button.',
        'For a speech, tap Lower music. Raise music brings it up again.',
        'When the moment is over, tap Fade Out once.',
        'Too soon? Tap Bring it back, and the song carries on.',
        'The countdown shows the seconds left until silence.',
        'The next moment is cued, and waits for you to press Play.',
        'Started too soon? Go back, and it will play from its start later.',
      ],
    },
    ask: {
      title: 'Ask before fading',
      about: 'Guard against a stray tap',
      captions: [
        'Worried about a stray tap? Turn on Ask before fading on Go Live.',
        'In Live Mode, Fade Out now asks first.',
        'The music plays on. Cancel changes nothing.',
        'Confirm, and the fade and its countdown begin.',
      ],
    },
  },
} as const;

export type TutorialId = keyof typeof tutorialsText.tutorials;
