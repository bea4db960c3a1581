import { useMemo, useState } from 'react';

import Button from '../../../components/Button';
import Note from '../../../components/Note';
import Screen from '../../../components/Screen';
import useServices from '../../../hooks/useServices';
import { parseExportFile } from '../../../utils/exportFile';
import { applyImport, keepCurrentLogins } from '../services/configImport';
import ImportRefusalScreen from './ImportRefusalScreen';
import ImportSummary from './ImportSummary';

/**
 * Validates the export file `fileText`, shows what it changes and applies it. `children` follow the
 * summary, and `onChooseFile` is offered when the file is refused.
 */
export default function ImportReviewScreen({
    title,
    fileText,
    sourceName,
    note,
    onImported,
    onChooseFile,
    children,
}) {
    const services = useServices();
    // A snapshot keeps the summary from turning into "no changes" while the screen closes.
    const [currentConfig] = useState(services.configStore.getState().config);
    const [isApplying, setIsApplying] = useState(false);
    const { config, addressLogins, error } = useMemo(() => parseExportFile(fileText), [fileText]);

    if (error) {
        return (
            <ImportRefusalScreen
                title={title}
                sourceName={sourceName}
                error={error}
                onChooseFile={onChooseFile}
            />
        );
    }

    const nextConfig = keepCurrentLogins(config, currentConfig);

    async function importConfig() {
        setIsApplying(true);
        if (await applyImport({ config: nextConfig, addressLogins }, services)) {
            services.toasts.showToast('Setup applied.');
            await onImported();
        }
        setIsApplying(false);
    }

    return (
        <Screen
            title={title}
            subtitle={sourceName}
            isWide
            footer={
                <>
                    {note ? <Note icon="info" text={note} isCentered /> : null}
                    <Button label="Apply this setup" isBusy={isApplying} onPress={importConfig} />
                </>
            }
        >
            <ImportSummary
                currentConfig={currentConfig}
                nextConfig={nextConfig}
                addressLogins={addressLogins}
            >
                {children}
            </ImportSummary>
        </Screen>
    );
}
