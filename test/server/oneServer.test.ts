import { openDatabase } from '../../server/src/database/openDatabase';
import { describeApi } from './api/describeApi';
import { createSite } from './support/Site';

const site = createSite();

describeApi(site);

test('the migrations build exactly the tables that the entities describe', async () => {
  const database = await openDatabase(site.databaseUrl);
  site.afterwards(() => database.destroy());
  const { upQueries } = await database.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
