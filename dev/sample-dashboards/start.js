const { SAMPLE_PAGES } = require('./samplePages');
const { startSampleDashboards } = require('./server');

startSampleDashboards({ host: process.env.DUSKPANEL_DEV_HOST, port: 8600 }).then(({ url }) => {
    for (const pageName of Object.keys(SAMPLE_PAGES)) {
        console.log(`Sample dashboard: ${url}/${pageName}`);
    }
});
