import '../../test/native/nativeModules';
import '../../test/native/nativeCamera';
import { createFakeServices } from '../../dev/createFakeServices';
import { createNativeServices } from './createNativeServices';

const nativeServices = createNativeServices();
const fakeServices = createFakeServices();

test('provides the services that the fakes stand in for', () => {
    expect(Object.keys(nativeServices).sort()).toEqual(
        [...Object.keys(fakeServices), 'WebView'].sort(),
    );
});

// AsyncStorage is injected unwrapped, and has more methods than the app calls.
const adapterNames = Object.keys(fakeServices).filter(
    (name) => !['storage', 'TimePicker'].includes(name),
);

test.each(adapterNames)('the fake %s has every member of the adapter', (name) => {
    expect(Object.keys(fakeServices[name])).toEqual(
        expect.arrayContaining(Object.keys(nativeServices[name])),
    );
});
