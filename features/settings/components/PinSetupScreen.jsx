import { useState } from 'react';
import { useStore } from 'zustand';

import Screen from '../../../components/Screen';
import usePinStore from '../hooks/usePinStore';
import { PIN_LENGTH } from '../utils/pinPolicy';
import PinEntry from './PinEntry';
import RecoveryCodeScreen from './RecoveryCodeScreen';

const CHOOSE_PROMPT = {
    title: 'Choose a PIN',
    message: `${PIN_LENGTH} digits that open Settings.`,
};
const PROMPTS_BY_STEP = {
    choose: CHOOSE_PROMPT,
    mismatch: { ...CHOOSE_PROMPT, error: 'The PINs didn’t match.' },
    confirm: { title: 'Enter it again', message: 'Just to be sure it’s right.' },
};

/** Sets or changes the PIN. Nothing is stored until the owner has seen the recovery code. */
export default function PinSetupScreen() {
    const hasPin = useStore(usePinStore(), ({ record }) => record !== null);
    const [{ step, pin }, setProgress] = useState({ step: 'choose', pin: null });
    const title = hasPin ? 'Change PIN' : 'Set a PIN';

    function submitPin(enteredPin) {
        if (step !== 'confirm') {
            setProgress({ step: 'confirm', pin: enteredPin });
            return true;
        }
        const isMatch = enteredPin === pin;
        setProgress({ step: isMatch ? 'recoveryCode' : 'mismatch', pin });
        return isMatch;
    }

    if (step === 'recoveryCode') return <RecoveryCodeScreen title={title} pin={pin} />;
    return (
        <Screen title={title} isWide>
            <PinEntry icon="lock" {...PROMPTS_BY_STEP[step]} onSubmit={submitPin} />
        </Screen>
    );
}
