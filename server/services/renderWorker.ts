// The child process of RenderQueue. It sends the audio through a separate pipe, since libraries may print to stdout.
import { Socket } from 'node:net';
import { constants, getPriority, setPriority } from 'node:os';

import { messageOf } from '../errors';
import { readScoreFile } from '../originals/catalogue';
import { renderScore } from '../originals/renderScore';

/** Enough to give way to requests, without starving on a busy machine. */
const NICENESS = 5;
const [scorePath = '', audioFd] = process.argv.slice(2);

setPriority(Math.min(getPriority() + NICENESS, constants.priority.PRIORITY_LOW));
renderScore(readScoreFile(scorePath).abc).then(
  (audio) => new Socket({ fd: Number(audioFd), readable: false }).end(audio),
  (error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  },
);
