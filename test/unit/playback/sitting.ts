import { startRun } from '../../../src/playback/run';
import {
  advanceSession,
  liveVisit,
  openSession,
} from '../../../src/playback/session';

/** Plays stages as the Player does, on a clock of its own. Throws if they never come to rest. */
export function sitDownTo(...stages) {
  let now = 0;
  let session = openSession(
    stages.map(({ id }) => id),
    startRun(stages[0].id, now),
  );
  const apply = event => (session = advanceSession(session, event, now));

  function send(event) {
    apply(event);
    for (
      let hops = 0;
      !session.run.finishedAt && liveVisit(session)?.play.exit !== null;
      hops++
    ) {
      if (hops > stages.length + 1) {
        throw new Error('The Player keeps moving by itself');
      }
      apply({ type: 'followExit' });
      apply({
        type: 'begin',
        stage: stages.find(({ id }) => id === session.run.stageId),
      });
      apply({ type: 'resume' });
    }
  }
  send({ type: 'tick' });

  return {
    send,
    tap: (...elements) =>
      elements.forEach(({ id }) => send({ type: 'tap', elementId: id })),
    wait(seconds) {
      now += seconds * 1000;
      send({ type: 'tick' });
    },
    session: () => session,
    play: () => session.visit.play,
    title: () =>
      session.run.finishedAt ? 'Completed' : session.visit.stage.title,
  };
}
