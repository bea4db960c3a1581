export const LOG_SOURCE = 'Hub';

export const QUERY_KEYS = {
    panels: ['panels'],
    activity: ['activity'],
    backups: ['backups'],
    backupFile: ['backupFile'],
    apiTokens: ['apiTokens'],
};
