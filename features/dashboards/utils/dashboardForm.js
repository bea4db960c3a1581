import { z } from 'zod';

import { TEMPLATES } from '../../../constants/templates';
import { dashboardSchema } from '../../../utils/configSchema';
import { getUrlOrigin, parseHttpUrl } from '../../../utils/httpUrl';
import { isLocalNetworkHost } from '../../../utils/localNetwork';
import { findScriptError } from './scriptError';
import { parseTemplateAddress } from './templateAddress';

const MAX_LOGIN_PART_LENGTH = 500;

const loginPartSchema = z
    .string()
    .max(MAX_LOGIN_PART_LENGTH, `Use ${MAX_LOGIN_PART_LENGTH} characters or fewer.`);

function getTemplateValues(templateId) {
    const { name, injectScript, reloadIntervalSec } = TEMPLATES[templateId];
    return {
        templateId,
        name: templateId === 'custom' ? 'My dashboard' : name,
        injectScript: injectScript ?? '',
        reloadIntervalSec,
    };
}

/** Returns the form's values for `savedDashboard`, or without one for a new dashboard. */
export function createFormValues({ savedDashboard, templateId, initialUrl }) {
    const source = savedDashboard ?? getTemplateValues(templateId);
    return {
        templateId: source.templateId,
        name: source.name,
        address: source.url ?? initialUrl ?? '',
        idleSecondsOverride: source.idleSecondsOverride ?? null,
        reloadIntervalSec: source.reloadIntervalSec,
        returnToStartPage: source.returnToStartPage ?? false,
        injectScript: source.injectScript ?? '',
        allowInsecureLocal: source.allowInsecureLocal ?? false,
        basicLoginRef: source.basicLoginRef ?? null,
        username: '',
        password: '',
    };
}

/** Returns the prefilled values of `templateId`, for only the fields that are unedited. */
export function getTemplateChanges(values, templateId) {
    const previousValues = getTemplateValues(values.templateId);
    return Object.fromEntries(
        Object.entries(getTemplateValues(templateId)).filter(
            ([field]) => values[field] === previousValues[field],
        ),
    );
}

/**
 * Resolves the typed address. A template completes it only when that template is first chosen, so
 * an owner can remove an addition in a later edit.
 *
 * @returns {{ url: string, basicAuth: object | null, isLocal: boolean, hasOriginChanged: boolean }
 *     | { error: string }}
 */
export function resolveAddress({ address: addressText, templateId }, savedDashboard) {
    const address =
        templateId === savedDashboard?.templateId
            ? parseHttpUrl(addressText)
            : parseTemplateAddress(addressText, templateId);
    if (address.error) return address;

    const { hostname, origin } = new URL(address.url);
    return {
        ...address,
        isLocal: isLocalNetworkHost(hostname),
        hasOriginChanged: Boolean(savedDashboard) && origin !== getUrlOrigin(savedDashboard.url),
    };
}

export function createFormSchema(savedDashboard) {
    function findFieldErrors(values) {
        // A faulty imported script must not block other edits, since the free tier cannot fix it.
        const isScriptEdited = values.injectScript !== savedDashboard?.injectScript;
        return {
            address: resolveAddress(values, savedDashboard).error,
            injectScript: isScriptEdited && findScriptError(values.injectScript),
            username: values.password && !values.username && 'Enter the username too.',
        };
    }

    return z
        .looseObject({
            name: dashboardSchema.shape.name,
            username: loginPartSchema.trim().regex(/^[^:]*$/, 'A username can’t contain a colon.'),
            password: loginPartSchema,
        })
        .superRefine((values, context) => {
            for (const [field, message] of Object.entries(findFieldErrors(values))) {
                if (message) context.addIssue({ code: 'custom', path: [field], message });
            }
        });
}

/** Converts valid form values to dashboard fields. A new login is stored separately. */
export function buildDashboardFields(values, savedDashboard) {
    const { url, isLocal, hasOriginChanged } = resolveAddress(values, savedDashboard);
    return {
        templateId: values.templateId,
        name: values.name,
        url,
        idleSecondsOverride: values.idleSecondsOverride,
        reloadIntervalSec: values.reloadIntervalSec,
        returnToStartPage: values.returnToStartPage,
        injectScript: values.injectScript.trim() === '' ? null : values.injectScript,
        allowInsecureLocal: values.allowInsecureLocal && isLocal,
        basicLoginRef: hasOriginChanged ? null : values.basicLoginRef,
        credentialRef: hasOriginChanged ? null : (savedDashboard?.credentialRef ?? null),
    };
}
