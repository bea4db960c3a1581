import { createDashboardOption } from './dashboardOptions';

const PANEL = { url_path: 'wall-panel', title: 'Wall panel' };

const getViews = (views) => createDashboardOption(PANEL, { views }).views;

test('a long title is cut to a valid name without splitting a character', () => {
    const { name } = createDashboardOption({ ...PANEL, title: '🏠'.repeat(50) }, {});
    expect(name).toBe('🏠'.repeat(40));
});

test('untitled, numeric and repeated view titles become distinct text', () => {
    const views = [{ path: 'garage' }, {}, { title: 2027 }, { title: 'Room' }, { title: 'Room' }];
    const titles = getViews(views).map(({ title }) => title);
    expect(titles).toEqual(['garage', 'View', '2027', 'Room (4)', 'Room (5)']);
});

test('a subview is omitted but keeps its index', () => {
    expect(getViews([{ subview: true }, {}])).toMatchObject([{ path: '/wall-panel/1' }]);
});

test('a view path is percent-encoded', () => {
    expect(getViews([{ path: 'a b?#' }])).toMatchObject([{ path: '/wall-panel/a%20b%3F%23' }]);
});
