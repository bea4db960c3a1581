import { MAX_DASHBOARD_NAME_LENGTH } from '../../../constants/limits';
import { TEMPLATES } from '../../../constants/templates';

export const DEFAULT_DASHBOARD = {
    path: '/',
    title: 'Default dashboard',
    name: TEMPLATES.homeauto.name,
    views: [],
};

// YAML can make a title a number.
function createOption(path, title) {
    const name = [...String(title)].slice(0, MAX_DASHBOARD_NAME_LENGTH).join('');
    return { path, title: String(title), name };
}

// A view can have only an icon, or the same title as another.
function getViewTitle(view, views) {
    const getBaseTitle = ({ title, path }) => title || path || 'View';
    const title = getBaseTitle(view);
    const isUnique = views.filter((other) => getBaseTitle(other) === title).length === 1;
    return isUnique ? title : `${title} (${views.indexOf(view) + 1})`;
}

/** Returns the dashboards in a `get_panels` result. One with no config is only a redirect. */
export function getDashboardPanels(panels) {
    return Object.values(panels).filter(
        (panel) => panel.component_name === 'lovelace' && panel.config,
    );
}

/**
 * Returns `{ path, title, name, views }`, where `name` is the suggested name in this app.
 *
 * @param {{ views?: object[] }} lovelaceConfig A generated dashboard has no views.
 */
export function createDashboardOption(panel, lovelaceConfig) {
    const path = `/${panel.url_path}`;
    const views = (lovelaceConfig.views ?? []).flatMap((view, index, allViews) => {
        const viewPath = `${path}/${encodeURIComponent(view.path || index)}`;
        return view.subview ? [] : createOption(viewPath, getViewTitle(view, allViews));
    });
    return { ...createOption(path, panel.title || 'Overview'), views };
}
