import { ENERGY } from '../../../test/helpers/configFixtures';
import { dashboardSchema } from '../../../utils/configSchema';
import {
    buildDashboardFields,
    createFormSchema,
    createFormValues,
    getTemplateChanges,
} from './dashboardForm';

const savedDashboard = dashboardSchema.parse({
    ...ENERGY,
    allowInsecureLocal: true,
    basicLoginRef: 'login',
    credentialRef: 'credential',
    injectScript: 'unclosed(',
});

const editValues = (changes) => ({ ...createFormValues({ savedDashboard }), ...changes });
const buildFields = (changes) => buildDashboardFields(editValues(changes), savedDashboard);

function findInvalidFields(changes) {
    const { error } = createFormSchema(savedDashboard).safeParse(editValues(changes));
    return error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe('getTemplateChanges', () => {
    const glanceValues = createFormValues({ templateId: 'dash4' });

    test('replaces the values that the previous template prefilled', () => {
        expect(getTemplateChanges(glanceValues, 'graphs')).toEqual({
            templateId: 'graphs',
            name: 'Grafana',
            injectScript: '',
            reloadIntervalSec: null,
        });
    });

    test('preserves edited values', () => {
        const values = { ...glanceValues, name: 'News', injectScript: '', reloadIntervalSec: null };
        expect(getTemplateChanges(values, 'dash3')).toEqual({ templateId: 'dash3' });
    });
});

describe('buildDashboardFields', () => {
    test('reproduces an unedited dashboard', () => {
        expect(savedDashboard).toMatchObject(buildFields({}));
    });

    test('completes a saved address when the template changes', () => {
        expect(buildFields({ templateId: 'dash5', address: 'nas' }).url).toBe(
            'http://nas:1880/dashboard',
        );
    });

    test('keeps both references when only the path changes', () => {
        expect(buildFields({ address: 'Grafana.local:3000/d/solar' })).toMatchObject({
            basicLoginRef: 'login',
            credentialRef: 'credential',
        });
    });

    test.each(['http://nas.local:3000', 'http://grafana.local:3001', 'https://grafana.local:3000'])(
        'clears both references when the origin changes to %s',
        (address) => {
            expect(buildFields({ address })).toMatchObject({
                basicLoginRef: null,
                credentialRef: null,
            });
        },
    );

    test('clears the TLS exception for a public host', () => {
        expect(buildFields({ address: 'example.org' }).allowInsecureLocal).toBe(false);
    });

    test('stores a blank script as null', () => {
        expect(buildFields({ injectScript: ' \n' }).injectScript).toBeNull();
    });
});

describe('createFormSchema', () => {
    test('accepts a saved script with a syntax error while it is unedited', () => {
        expect(findInvalidFields({ name: 'Solar' })).toEqual([]);
    });

    test('reports every invalid field at once', () => {
        const changes = { name: ' ', address: '', injectScript: '}' };
        expect(findInvalidFields(changes)).toEqual(['name', 'address', 'injectScript']);
    });

    test.each([
        ['a name of 41 characters', { name: 'a'.repeat(41) }, 'name'],
        ['a password with a blank username', { username: ' ', password: 'secret' }, 'username'],
        ['a username with a colon', { username: 'owner:secret' }, 'username'],
        ['a password of 501 characters', { username: 'a', password: 'a'.repeat(501) }, 'password'],
    ])('refuses %s', (_description, changes, expectedField) => {
        expect(findInvalidFields(changes)).toEqual([expectedField]);
    });
});
