const { startHomeServer } = require('../test/home-server/startHomeServer');
const { port } = require('./homeServerService.json');
const { username, password } = require('./testLogins.json').homeAssistant;

startHomeServer({ host: process.env.DUSKPANEL_DEV_HOST, port }).then(({ url }) => {
    console.log(`Fake Home Assistant: ${url} (log in as ${username} with ${password})`);
});
