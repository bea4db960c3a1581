import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { formatPercent } from '../utils/formatting';
import SliderRow from './SliderRow';

// With the 28-point thumb, 228 points give a travel of 200 that starts at x = 14.
const SLIDER_WIDTH = 228;

async function dragSliderTo(x) {
    const onSave = jest.fn();
    await render(
        <SliderRow
            title="Level"
            value={0.8}
            range={{ min: 0, max: 1 }}
            step={0.01}
            formatValue={formatPercent}
            onSave={onSave}
        />,
        { wrapper: GestureHandlerRootView },
    );
    await fireEvent(screen.getByRole('adjustable'), 'layout', {
        nativeEvent: { layout: { width: SLIDER_WIDTH } },
    });
    const drag = createGestureController('Level drag');
    await act(() => {
        drag.begin();
        drag.activate({ x });
        drag.update({ x });
    });
    return { onSave, releaseThumb: () => act(() => drag.end({ x })) };
}

test('a drag shows the value without saving it', async () => {
    const { onSave } = await dragSliderTo(64);

    expect(screen.getByText('25%')).toBeVisible();
    expect(onSave).not.toHaveBeenCalled();
});

test.each([
    [64, 0.25],
    [-50, 0],
    [400, 1],
])('a release at x = %d saves %d', async (x, expectedValue) => {
    const { onSave, releaseThumb } = await dragSliderTo(x);

    await releaseThumb();

    expect(onSave.mock.calls).toEqual([[expectedValue]]);
});
