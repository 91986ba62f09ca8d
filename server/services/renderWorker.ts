// A process that RenderQueue starts. The audio leaves by a pipe of its own, since libraries may print.
import { Socket } from 'node:net';
import { constants, getPriority, setPriority } from 'node:os';

import { messageOf } from '../errors';
import { readScoreFile } from '../originals/catalogue';
import { renderScore } from '../originals/renderScore';

const [scorePath = '', audioFd] = process.argv.slice(2);

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
renderScore(readScoreFile(scorePath).abc).then(
  (audio) => new Socket({ fd: Number(audioFd), readable: false }).end(audio),
  (error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  },
);
