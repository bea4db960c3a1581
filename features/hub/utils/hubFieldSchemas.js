import { z } from 'zod';

import { normalizeCode } from '../../../utils/codeText';
import { addressSchema, dashboardSchema } from '../../../utils/configSchema';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const CODE_LENGTH = 8;

/** Outputs the hub's origin and path prefix, with no trailing slash. */
export const hubUrlSchema = addressSchema
    .refine(({ basicAuth }) => !basicAuth, 'Leave the user name and password out of the address.')
    .transform(({ url }) => {
        const { origin, pathname } = new URL(url);
        return origin + pathname.replace(/(\/api\/v1(\/.*)?|\/+)$/, '');
    });

/** The hub limits the names of panels and API tokens as the app does those of dashboards. */
export const nameSchema = dashboardSchema.shape.name;

// The hub validates in full, and accepts addresses such as owner@localhost that z.email() rejects.
export const emailSchema = z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an email address, such as you@example.com.');

const passwordSchema = z
    .string()
    .max(MAX_PASSWORD_LENGTH, `A password has ${MAX_PASSWORD_LENGTH} characters at most.`);

export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');

export const newPasswordSchema = passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use ${MIN_PASSWORD_LENGTH} characters or more.`,
);

/** A pairing or reset code. Case, spaces and dashes are ignored. */
export const codeSchema = z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().length(CODE_LENGTH, `Enter the code’s ${CODE_LENGTH} letters and digits.`));
