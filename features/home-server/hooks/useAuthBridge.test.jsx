import { buildHomeDashboard } from '../../../test/helpers/homeServerFixtures';
import { mockHomeServer } from '../../../test/helpers/homeServerMock';
import { advanceTime, createTestServices, renderApp } from '../../../test/helpers/renderApp';

test('a static page under /local/ is not reloaded for lack of bridge messages', async () => {
    const services = createTestServices();
    mockHomeServer(services).seedCredential();
    const dashboards = [buildHomeDashboard({ path: '/local/floorplan.html' })];
    await renderApp({ services, config: { dashboards }, respond: () => ({}) });

    await advanceTime(60_000, 1000);

    expect(services.webViews.requestedUrls).toHaveLength(1);
});
