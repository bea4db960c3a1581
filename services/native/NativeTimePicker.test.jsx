import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { reactNativeModules } from '../../test/native/nativeModules';
import { describeOnPlatform } from '../../test/native/platforms';
import NativeTimePicker from './NativeTimePicker';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SELECTED_TIMESTAMP = new Date(2020, 0, 15, 6, 5).getTime();

const onSelect = jest.fn();
const onCancel = jest.fn();

function createPicker() {
    return (
        <SafeAreaInsetsContext value={INSETS}>
            <NativeTimePicker
                title="Night starts"
                value="22:30"
                uses24hourClock
                onSelect={(timeText) => onSelect(timeText)}
                onCancel={() => onCancel()}
            />
        </SafeAreaInsetsContext>
    );
}

const formatTime = (timestamp) => new Date(timestamp).toTimeString().slice(0, 5);

beforeEach(() => jest.clearAllMocks());

describeOnPlatform('ios', () => {
    const getSpinner = () => screen.getByLabelText('Night starts');

    beforeEach(() => render(createPicker()));

    test('shows a dark time spinner at value', () => {
        const { date, ...spinnerProps } = getSpinner().props;
        expect(formatTime(date)).toBe('22:30');
        expect(spinnerProps).toMatchObject({
            mode: 'time',
            displayIOS: 'spinner',
            themeVariant: 'dark',
        });
    });

    test('Done selects the time on the spinner', async () => {
        await fireEvent(getSpinner(), 'change', { nativeEvent: { timestamp: SELECTED_TIMESTAMP } });
        await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
        expect(onSelect.mock.calls).toEqual([['06:05']]);
    });

    test('Close cancels', async () => {
        await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
        expect(onCancel).toHaveBeenCalledTimes(1);
    });
});

describeOnPlatform('android', () => {
    const { open, dismiss } = reactNativeModules.RNCTimePicker;

    test('opens a 24 hour dialog at value', async () => {
        await render(createPicker());
        const [{ value, is24Hour }] = open.mock.lastCall;
        expect([formatTime(value), is24Hour]).toEqual(['22:30', true]);
    });

    test('OK selects the time in the dialog', async () => {
        open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp: SELECTED_TIMESTAMP });
        await render(createPicker());
        expect(onSelect.mock.calls).toEqual([['06:05']]);
    });

    test('a dismissal cancels', async () => {
        open.mockResolvedValueOnce({ action: 'dismissedAction' });
        await render(createPicker());
        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('a dialog that fails to open cancels', async () => {
        open.mockRejectedValueOnce(new Error('no activity'));
        await render(createPicker());
        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('new callbacks do not reset the dialog', async () => {
        await render(createPicker());
        await screen.rerender(createPicker());
        expect(open).toHaveBeenCalledTimes(1);
    });

    test('closes the dialog on unmount', async () => {
        await render(createPicker());
        await screen.unmount();
        expect(dismiss).toHaveBeenCalledTimes(1);
    });
});
