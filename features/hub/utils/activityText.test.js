import openApi from '../../../server/openapi.json';
import { describeActivity } from './activityText';

test('gives each kind in openapi.json, and an unknown kind, a title of its own', () => {
    const kinds = [...openApi.components.schemas.ActivityEvent.properties.kind.enum, 'unknown'];
    const titles = kinds.map((kind) => describeActivity({ kind, panelName: 'Garage' }).title);
    expect(new Set(titles).size).toBe(kinds.length);
});
