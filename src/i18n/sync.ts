import { counted } from './common';
import { quoted } from './names';
import { SIGN_IN } from './sources';

const SAFE = 'Your changes are safe on this device.';

export const syncText = {
  title: 'Sync',
  devices: 'Paired devices',
  status: {
    locked: 'Comes with Full Access',
    off: 'Between your phone and tablet',
    syncing: 'Syncing…',
    upToDate: 'Up to date',
    paused: 'Sync paused',
  },
  locked: {
    title: 'Sync comes with Full Access',
    hint: 'It keeps your edits the same on your phone and tablet. To copy a wedding once, free, use Share on the Timeline.',
  },
  lapsed: {
    title: 'Sync stopped when your plan ended',
    hint: `${SAFE} They will reach your other devices once you have Full Access or Pro again.`,
  },
  unlock: 'See Full Access',
  off: { title: 'Sync is off', hint: 'Your weddings stay on this device until you turn it on.' },
  turnOn: 'Turn on sync',
  turnOff: 'Turn off sync',
  syncNow: 'Sync now',
  tryAgain: 'Try again',
  startAgain: 'Start again',
  whatSyncs:
    'Moments, track lists, trims and fades sync. Music files stay on each device: to copy them, use Share, Send with music on the Timeline.',
  editLost: (name: string): string =>
    `Another device’s change to ${quoted(name)} replaced one made here. This device’s version is in Backups.`,
  deletedElsewhere: (name: string): string =>
    `${quoted(name)} was deleted on another device. It is in Backups.`,

  problems: {
    unreachable: 'Can’t reach the server. Check the connection, then try again.',
    waiting: `Can’t reach the server. ${SAFE} They will sync when it answers.`,
    noAddress: 'This build of the app has no server to sync with.',
    unknownInstall:
      'Your weddings were removed from the server, or it has been reset. They are safe on this device. To sync them, start again and pair your devices.',
    oldServer: `The server needs an update before this app can sync with it. ${SAFE}`,
    signInPage: `${SIGN_IN} ${SAFE}`,
    badReply: `The server’s answer can’t be read. The app may need an update. ${SAFE}`,
    busy: 'Too many tries. Wait a few minutes, then try again.',
    device: 'This device can’t store what arrived. Free some space.',
    groupFull: 'The server has no more room for your weddings. Delete one that you no longer need.',
    tooMany: (name: string, most: number, what: 'moments' | 'tracks'): string =>
      `${quoted(name)} would pass the limit of ${most.toLocaleString('en')} ${what}, so it is not syncing. Remove some.`,
    tooLarge: (name: string, megabytes: number): string =>
      `${quoted(name)} would pass the limit of ${megabytes} MB, so it is not syncing. Remove some of its tracks.`,
    mergeTooLarge: 'A wedding on both devices would be too large to sync. Remove some of its tracks.',
    refused: (name: string): string => `The server refused ${quoted(name)}. ${SAFE}`,
    wrongCode: 'This code is wrong, used or expired. Show a new one on the other device.',
    ownCode: 'This device already shares that code’s weddings. Type the code on the other device.',
  },

  alone: 'No other device is paired',
  pairedWith: (others: number): string => `Paired with ${counted(others, 'other device')}`,
  paired: 'Devices paired',

  show: {
    title: 'Add a device',
    hint: 'Show a code here, then type it under Settings, Paired devices on the other device.',
    button: 'Show pairing code',
    spoken: (code: string): string => `Pairing code ${[...code].join(' ')}`,
    lasts: (minutes: number): string => `It works once, within ${minutes} minutes.`,
    expired: 'That code has expired.',
  },
  join: {
    title: 'Have a code?',
    field: 'Pairing code',
    hint: 'Both devices keep all their weddings.',
    rule: (length: number): string => `Enter the ${length} letters and digits that the other device shows.`,
    button: 'Pair devices',
  },
  leave: {
    button: 'Unpair this device',
    title: 'Unpair this device?',
    message: 'Every device keeps its weddings, but changes no longer pass between this one and the others.',
    confirmLabel: 'Unpair',
  },
  remove: {
    button: 'Remove weddings from the server',
    title: 'Remove your weddings from the server?',
    message:
      'Every device keeps the weddings that it has. Sync stops on all of them, and they are no longer paired.',
    confirmLabel: 'Remove',
  },
  notRemoved: {
    title: 'Nothing was removed',
    message:
      'The server holds changes that have not reached this device. To keep them, let every wedding sync first.',
  },
  removeAnyway: {
    button: 'Remove anyway',
    title: 'Remove changes that this device lacks?',
    message: 'Unless another device still has them, they will be lost for good.',
    confirmLabel: 'Remove',
  },
  removed: 'Your weddings were removed from the server',
};
