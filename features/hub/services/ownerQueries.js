export const QUERY_KEYS = {
    panels: ['panels'],
    activity: ['activity'],
    backups: ['backups'],
    backupFile: ['backupFile'],
    apiTokens: ['apiTokens'],
};
