import testLogins from '../../dev/testLogins.json';
import { startHomeServer } from '../home-server/startHomeServer';
import { test as baseTest } from './fixtures';

export { expect } from './fixtures';

export const test = baseTest.extend({
    tokenLifetimeSec: [1800, { option: true }],

    homeServer: async ({ tokenLifetimeSec }, provide) => {
        const homeServer = await startHomeServer({ tokenLifetimeSec });
        await provide(homeServer);
        await homeServer.stop();
    },
});

export const getLoginFrame = (page) => page.getByTitle('Home Assistant login').contentFrame();

export async function submitLogin(page, password = testLogins.homeAssistant.password) {
    const loginFrame = getLoginFrame(page);
    await loginFrame.getByLabel('Username').fill(testLogins.homeAssistant.username);
    await loginFrame.getByLabel('Password').fill(password);
    await loginFrame.getByLabel('Password').press('Enter');
}
