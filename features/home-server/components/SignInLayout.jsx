import { useRef } from 'react';
import { View } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Note from '../../../components/Note';
import { describeHomeServerError } from '../utils/errorText';
import ConnectLayout from './ConnectLayout';
import LoginModal from './LoginModal';

// A web view can pass a self-signed certificate or a gateway's login, and the app's requests cannot.
const PLAIN_PAGE_ERROR_CODES = ['unreachableOverTls', 'notHomeAssistant'];

/** A ConnectLayout with the button, error and login page of `signIn`, from useSignIn. */
export default function SignInLayout({
    signIn: { error, isPending, loginPrompt },
    submitLabel = 'Sign in',
    onSubmit,
    onUsePlainPage,
    children,
    ...layoutProps
}) {
    const scrollRef = useRef(null);
    const canUsePlainPage = PLAIN_PAGE_ERROR_CODES.includes(error?.code);
    return (
        <ConnectLayout
            scrollRef={scrollRef}
            actions={
                <>
                    <Note
                        icon="lock"
                        text="Your sign-in stays in this device’s keychain."
                        isCentered
                    />
                    <Button label={submitLabel} isBusy={isPending} onPress={onSubmit} />
                </>
            }
            {...layoutProps}
        >
            {children}
            {error && (
                <View onLayout={() => scrollRef.current?.scrollToEnd()}>
                    <Banner
                        tone="error"
                        message={describeHomeServerError(error)}
                        actionLabel={canUsePlainPage && 'Use it as a plain page'}
                        onAction={onUsePlainPage}
                    />
                </View>
            )}
            {loginPrompt && <LoginModal {...loginPrompt} />}
        </ConnectLayout>
    );
}
