import fc from 'fast-check';
import { refreshBackups } from '../../src/cloud/backup/backupList';
import { CONFLICT_CHOICES } from '../../src/cloud/backup/restore';
import { tolerate } from '../../src/cloud/CloudError';
import { newCourse } from '../server/support/fixtures';
import { createSite } from '../server/support/Site';
import { newPhone } from './support/Phone';
import { losing } from './support/relay';

// Each edit adds a lesson with a title of its own, so the titles show which edits have survived.

const site = createSite();
const despiteOutage = tolerate('offline', 'unreachable');

const ACTIONS = {
  async edit(phone, world) {
    const title = `Edit ${world.edits.length + 1}`;
    world.edits.push(title);
    await phone.addLesson(world.id, title);
  },
  backUp: (phone, { id }) => phone.backUp(id).catch(despiteOutage),
  goOffline: phone => phone.setOnline(false),
  loseRequests: phone => (phone.relay.lose = losing('request', /backup$/)),
  loseReplies: phone => (phone.relay.lose = losing('reply', /backup$/)),
  async reconnect(phone) {
    phone.setOnline(true);
    await phone.cloud.backups.resume();
    await refreshBackups(phone.session);
  },
  async restart(phone) {
    await phone.launch();
    await phone.cloud.backups.resume();
  },
  async answer(phone, world, choice) {
    if ((await phone.status(world.id)) !== 'conflict') {
      return;
    }
    const { conflictVersion } = await phone.record(world.id);
    const givenUp = {
      both: [],
      local: world.versions.get(conflictVersion).titles,
      cloud: await phone.lessonTitles(world.id),
    }[choice];
    if ((await phone.keep(choice, world.id).catch(despiteOutage)) !== null) {
      world.givenUp.push(...givenUp);
      world.choices.push(choice);
      await phone.cloud.backups.resume();
    }
  },
};

const step = fc.record({
  who: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    ...['edit', 'backUp', 'answer'].flatMap(name => [name, name]),
    'reconnect',
  ),
  choice: fc.constantFrom(...CONFLICT_CHOICES),
});

async function readServer({ observer, id }) {
  const { body } = await observer.get(`/courses/${id}/backup`);
  return {
    version: body.remoteVersion,
    titles: body.course.lessons.map(({ title }) => title),
  };
}

async function checkPromises(world, actor) {
  const server = await readServer(world);
  if (!world.versions.has(server.version)) {
    world.versions.set(server.version, { ...server, writer: actor });
  }
  const accountedFor = [...server.titles, ...world.givenUp];
  for (const phone of world.phones) {
    for (const { id } of await phone.courses()) {
      accountedFor.push(...(await phone.lessonTitles(id)));
    }
    const { remoteVersion, conflictVersion } = await phone.record(world.id);
    if ((await phone.status(world.id)) === 'current') {
      expect(await phone.lessonTitles(world.id)).toEqual(
        world.versions.get(remoteVersion).titles,
      );
    }
    const conflictsWithItself =
      world.versions.get(conflictVersion)?.writer === phone;
    expect(conflictsWithItself).toBe(false);
  }
  expect(world.edits.filter(title => !accountedFor.includes(title))).toEqual(
    [],
  );
}

test('two phones lose no edit unless its user chose so', async () => {
  const observer = await site.signIn();
  const { email } = observer.user;
  const phones = [await newPhone(site, email), await newPhone(site, email)];
  const choices = [];

  async function play(steps) {
    for (const phone of phones) {
      phone.setOnline(true);
      await phone.database.batch([['DELETE FROM courses']]);
    }
    const id = await phones[0].create(newCourse());
    await phones[0].backUp(id);
    await phones[1].restore(id);
    const world = {
      id,
      phones,
      observer,
      choices,
      edits: [],
      givenUp: [],
      versions: new Map(),
    };
    await checkPromises(world, phones[0]);

    const ending = [0, 1].map(who => ({ who, action: 'reconnect' }));
    for (const { who, action, choice } of [...steps, ...ending]) {
      await ACTIONS[action](phones[who], world, choice);
      await checkPromises(world, phones[who]);
    }
    for (const phone of phones) {
      expect(['current', 'changed', 'conflict']).toContain(
        await phone.status(id),
      );
      expect(phone.crashes).toEqual([]);
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), play),
    { seed: 2027, numRuns: 15, unbiased: true, endOnFailure: true },
  );
  expect(new Set(choices)).toEqual(new Set(CONFLICT_CHOICES));
});
