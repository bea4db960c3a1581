import { parseExportFile } from '../../utils/exportFile';
import sampleExport from './sampleExport.json';

test('the export file behind the sample backups is importable', () => {
    const { dashboards, cycle, settings } = sampleExport;
    const { config } = parseExportFile(JSON.stringify(sampleExport));
    expect(config).toMatchObject({ dashboards, cycle, settings });
});
