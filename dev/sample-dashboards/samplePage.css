.light {
    --page: #f1f2f7;
    --card: #fff;
    --text: #181a27;
    --muted: #62687f;
    color-scheme: light;
}
.dark {
    --page: #0f1217;
    --card: #1a1f27;
    --text: #f0f3f8;
    --muted: #93a0b3;
    color-scheme: dark;
}
* {
    box-sizing: border-box;
    margin: 0;
}
body {
    padding: clamp(20px, 4vw, 44px);
    background: var(--page);
    color: var(--text);
    font:
        16px/1.4 Inter,
        system-ui,
        sans-serif;
    user-select: none;
}
h1 {
    font-size: clamp(28px, 4vw, 42px);
    letter-spacing: -0.03em;
}
h2,
p {
    color: var(--muted);
    font-size: 15px;
    font-weight: 500;
}
main {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 16px;
    margin-top: 28px;
}
section,
button {
    padding: 22px;
    border: 0;
    border-radius: 22px;
    background: var(--card);
}
strong {
    display: block;
    margin: 14px 0 2px;
    font-size: clamp(26px, 3.6vw, 42px);
    letter-spacing: -0.03em;
}
.chart {
    grid-column: span 3;
}
.wide {
    grid-column: 1 / -1;
}
svg {
    display: block;
    width: 100%;
    height: 220px;
    margin-top: 12px;
}
.area {
    fill: var(--accent);
    opacity: 0.16;
}
.line {
    fill: none;
    stroke: var(--accent);
    stroke-width: 3;
    vector-effect: non-scaling-stroke;
}
button {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    gap: 16px;
    color: inherit;
    font:
        600 18px Inter,
        system-ui,
        sans-serif;
    text-align: left;
    cursor: pointer;
}
button::after {
    content: 'Off';
    font-size: 42px;
}
button[aria-pressed='true'] {
    background: var(--accent);
    color: #181a27;
}
button[aria-pressed='true']::after {
    content: 'On';
}
ul {
    padding: 0;
}
li {
    display: flex;
    justify-content: space-between;
    padding: 18px 0;
    border-bottom: 1px solid var(--page);
}
input {
    width: 100%;
    margin-top: 12px;
    padding: 16px;
    border: 0;
    border-radius: 14px;
    background: var(--page);
    font: inherit;
}
@media (max-width: 700px) {
    main {
        grid-template-columns: 1fr 1fr;
    }
    .chart,
    button {
        grid-column: 1 / -1;
    }
    svg {
        height: 130px;
    }
}
