import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import DiscardChangesSheet from '../../../../components/DiscardChangesSheet';
import Screen from '../../../../components/Screen';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useConfig from '../../../../hooks/useConfig';
import useLayoutMetrics from '../../../../hooks/useLayoutMetrics';
import useServices from '../../../../hooks/useServices';
import useUnsavedChanges from '../../../../hooks/useUnsavedChanges';
import RestrictionMessage from '../../../subscription/components/RestrictionMessage';
import useDashboardForm from '../../hooks/useDashboardForm';
import useSaveDashboard from '../../hooks/useSaveDashboard';
import AccessOptions from './AccessOptions';
import IdleSheet from './IdleSheet';
import LoginSheet from './LoginSheet';
import MainFields from './MainFields';
import PageOptions from './PageOptions';
import ReloadSheet from './ReloadSheet';
import ScriptSheet from './ScriptSheet';
import TemplateSheet from './TemplateSheet';

const SHEETS = {
    template: TemplateSheet,
    idle: IdleSheet,
    reload: ReloadSheet,
    script: ScriptSheet,
    login: LoginSheet,
};
const SHEET_TEXT_FIELDS = ['injectScript', 'username', 'password'];

/** A `restriction` hides the form but keeps its values, since a lapse can happen during an edit. */
export default function DashboardEditor({ savedDashboard, templateId, initialUrl, restriction }) {
    const router = useRouter();
    const { showPanel } = useAppNavigation();
    const { toasts } = useServices();
    const { hasTwoColumns } = useLayoutMetrics();
    const isFirstDashboard = useConfig().dashboards.length === 0;
    const form = useDashboardForm({ savedDashboard, templateId, initialUrl });
    const saveDashboard = useSaveDashboard(savedDashboard);
    const { discardPrompt, allowLeaving } = useUnsavedChanges(form.isDirty);
    const [sheetName, setSheetName] = useState(null);
    const [hasSaved, setHasSaved] = useState(false);
    const isSaving = form.isSubmitting || hasSaved;
    // A save can reach the limit, which must not show while the screen closes.
    const isEditable = !restriction || isSaving;
    const OpenSheet = isEditable && !discardPrompt && SHEETS[sheetName];

    function openSheet(name) {
        Keyboard.dismiss();
        form.moveLoginFromAddress();
        setSheetName(name);
    }

    function closeSheet() {
        form.validateFields(SHEET_TEXT_FIELDS);
        setSheetName(null);
    }

    async function saveAndLeave(values) {
        if (!(await saveDashboard(values))) return;
        setHasSaved(true);
        allowLeaving();
        if (isFirstDashboard) {
            showPanel();
        } else {
            toasts.showToast(`Saved ${values.name}.`);
            router.dismissTo('/dashboards');
        }
    }

    function revealSheetError(errors) {
        if (errors.name || errors.address) return;
        setSheetName(errors.injectScript ? 'script' : 'login');
    }

    const submitForm = () => form.submitForm(saveAndLeave, revealSheetError);

    return (
        <Screen
            title={
                savedDashboard || restriction === 'notFound' ? 'Edit dashboard' : 'New dashboard'
            }
            isWide={hasTwoColumns}
            footer={isEditable && <Button label="Save" isBusy={isSaving} onPress={submitForm} />}
        >
            {isEditable ? (
                <Columns
                    start={<MainFields form={form} onOpenSheet={openSheet} />}
                    end={
                        <>
                            <PageOptions form={form} onOpenSheet={openSheet} />
                            <AccessOptions form={form} onOpenSheet={openSheet} />
                        </>
                    }
                />
            ) : (
                <RestrictionMessage restriction={restriction} />
            )}
            {OpenSheet && <OpenSheet form={form} onClose={closeSheet} />}
            {discardPrompt && <DiscardChangesSheet {...discardPrompt} />}
        </Screen>
    );
}
