import { MAX_DASHBOARD_NAME_LENGTH } from '../../../constants/limits';

function getUnusedName(baseName, usedNames) {
    let name = baseName;
    for (let number = 2; usedNames.includes(name); number += 1) {
        const suffix = ` ${number}`;
        const characters = [...baseName].slice(0, MAX_DASHBOARD_NAME_LENGTH - suffix.length);
        name = characters.join('').trimEnd() + suffix;
    }
    return name;
}

/**
 * Returns how a device that restores `backup` joins the hub: it replaces the backup's panel if
 * that is offline, and is otherwise added as a further panel.
 *
 * @returns {{ name: string, replacedPanelId: string | null }}
 */
export function planRestorePairing(backup, panels) {
    const sourcePanel = panels.find(({ id }) => id === backup.panelId);
    if (sourcePanel && !sourcePanel.isOnline) {
        return { name: sourcePanel.name, replacedPanelId: sourcePanel.id };
    }
    const usedNames = panels.map(({ name }) => name);
    return {
        name: getUnusedName(sourcePanel?.name ?? backup.panelName, usedNames),
        replacedPanelId: null,
    };
}
