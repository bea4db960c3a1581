const { readFileSync } = require('node:fs');

const RELAY_SCRIPT = readFileSync(require.resolve('../preview/frameRelay.js'), 'utf8');
const STYLE_SHEET = readFileSync(require.resolve('./samplePage.css'), 'utf8');

function renderChart(points) {
    const stepX = 100 / (points.length - 1);
    const curves = points.slice(1).map((point, index) => {
        const middleX = (index + 0.5) * stepX;
        const [startY, endY] = [100 - points[index], 100 - point];
        return `C${middleX} ${startY} ${middleX} ${endY} ${(index + 1) * stepX} ${endY}`;
    });
    const line = `M0 ${100 - points[0]}${curves.join('')}`;
    return `<svg viewBox="0 0 100 100" preserveAspectRatio="none">
        <path class="area" d="${line}V100H0Z"/><path class="line" d="${line}"/></svg>`;
}

const renderTile = ([label, value, detail]) =>
    `<section><h2>${label}</h2><strong>${value}</strong><p>${detail}</p></section>`;

const renderListRow = ([label, value]) => `<li>${label}<b>${value}</b></li>`;

function renderSamplePage({ title, subtitle, theme, accent, tiles, chart, buttonLabel, list }) {
    return `<!doctype html>
<html lang="en" class="${theme}" style="--accent: ${accent}">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <script>${RELAY_SCRIPT}</script>
    <style>${STYLE_SHEET}</style>
</head>
<body>
    <header><h1>${title}</h1><p>${subtitle}</p></header>
    <main>
        ${tiles.map(renderTile).join('')}
        <section class="chart"><h2>${chart.title}</h2>${renderChart(chart.points)}</section>
        <button aria-label="${buttonLabel}" aria-pressed="false"
            onclick="this.ariaPressed = this.ariaPressed !== 'true'">${buttonLabel}</button>
        <section class="wide"><h2>${list.title}</h2><ul>${list.rows.map(renderListRow).join('')}</ul></section>
        <section class="wide"><h2>Note</h2><input aria-label="Note" placeholder="Leave a note"></section>
    </main>
</body>
</html>`;
}

module.exports = { renderSamplePage };
