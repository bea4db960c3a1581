import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { applyAlpha, colors, gradients, tones } from '../../../../constants/theme';

const DEVICE_FRAME = { fill: colors.background, stroke: colors.strongBorder, strokeWidth: 1.5 };
const PHONE_ROW_COLORS = [colors.active, colors.accentText, colors.active];

function Tablet() {
    return (
        <G transform="translate(2 29)">
            <Rect width={88} height={62} rx={10} {...DEVICE_FRAME} />
            <Rect x={8} y={8} width={21} height={16} rx={4} fill={colors.accent} />
            <Rect x={33.5} y={8} width={21} height={16} rx={4} fill={colors.controlFill} />
            <Rect x={59} y={8} width={21} height={16} rx={4} fill={colors.controlFill} />
            <Path
                d="M9 50c10 0 12-13 22-13s11 10 20 10 14-14 28-14"
                fill="none"
                stroke={colors.accentText}
                strokeWidth={2}
                strokeLinecap="round"
            />
        </G>
    );
}

function Phone() {
    return (
        <G transform="translate(254 22)">
            <Rect width={44} height={76} rx={10} {...DEVICE_FRAME} />
            <Rect x={16} y={6} width={12} height={3} rx={1.5} fill={colors.strongBorder} />
            {PHONE_ROW_COLORS.map((color, index) => (
                <G key={index} transform={`translate(6 ${16 + index * 18})`}>
                    <Rect width={32} height={14} rx={4} fill={colors.controlFill} />
                    <Circle cx={25} cy={7} r={2.5} fill={color} />
                </G>
            ))}
        </G>
    );
}

function Server() {
    return (
        <G transform="translate(172 60)">
            <Circle r={58} fill="none" stroke={applyAlpha(colors.accent, 0.18)} />
            <Circle r={44} fill={colors.selectedFill} stroke={applyAlpha(colors.accent, 0.4)} />
            <Rect x={-26} y={-26} width={52} height={52} rx={15} fill="url(#hubGradient)" />
            {[-12, 2].map((y) => (
                <G key={y} transform={`translate(-13 ${y})`}>
                    <Rect
                        width={26}
                        height={10}
                        rx={3}
                        fill="none"
                        stroke={colors.white}
                        strokeWidth={2}
                    />
                    <Circle cx={6} cy={5} r={1.3} fill={colors.white} />
                </G>
            ))}
        </G>
    );
}

function Link({ x1, x2, tone }) {
    return (
        <Line
            x1={x1}
            x2={x2}
            y1={60}
            y2={60}
            stroke={tones[tone].text}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={tone === 'active' ? 'none' : '1 6'}
        />
    );
}

/** A wall panel, the hub and a phone. `panelLinkTone` colours the panel's link to the hub. */
export default function HubDiagram({ height, panelLinkTone = 'accent' }) {
    return (
        <Svg width="100%" height={height} viewBox="0 0 300 120" aria-hidden>
            <Defs>
                <LinearGradient id="hubGradient" x1={0} y1={0} x2={1} y2={1}>
                    {gradients.brand.colors.map((color, index, { length }) => (
                        <Stop key={color} offset={index / (length - 1)} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Tablet />
            <Server />
            <Phone />
            <Link x1={97} x2={140} tone={panelLinkTone} />
            <Link x1={204} x2={247} tone="accent" />
        </Svg>
    );
}
