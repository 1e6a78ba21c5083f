import type { ReactElement } from 'react';
import { Circle, Ellipse, G } from 'react-native-svg';

import { Arm, Torso } from './kit/Body';
import { CASUALTY, COLORS, RESCUER } from './kit/colors';
import { KneelingRescuer, PressingArms, StandingLeg, SupineCasualty } from './kit/Figures';
import { createSegmentPath } from './kit/geometry';
import { Head } from './kit/Head';
import { Arrow, Ground, Measure, Target } from './kit/Marks';
import { Shape, Stroke } from './kit/Shape';

export function DirectPressure(): ReactElement {
    return (
        <G>
            <Ground y={142} />
            <G transform="translate(160 5)">
                <KneelingRescuer />
            </G>
            <SupineCasualty />
            <Shape color={COLORS.cloth} path="M145 127L175 129L176 142L144 141Z" />
            <Ellipse cx={160} cy={134} rx={10} ry={5} fill={COLORS.blood} />
            <G transform="translate(160 5)">
                <PressingArms />
            </G>
            <Arrow from={[202, 80]} to={[202, 112]} width={4.5} />
        </G>
    );
}

export function Tourniquet(): ReactElement {
    return (
        <G>
            <Torso outfit={CASUALTY} view="front" shoulders={[0, -22]} hips={[0, 34]} />
            <Shape
                color={CASUALTY.skin}
                path={
                    createSegmentPath([-10, 47], [-16, 98], 10, 7.5) +
                    createSegmentPath([-16, 98], [-18, 140], 7.5, 5) +
                    createSegmentPath([10, 47], [18, 98], 10, 7.5) +
                    createSegmentPath([18, 98], [20, 140], 7.5, 5)
                }
            />
            <Shape color={CASUALTY.trousers} path="M-19 35H19L23 53L2 56L0 50L-2 56L-23 53Z" />
            <Stroke path="M-19 97q3 3 6 0M15 97q3 3 6 0" />
            <Shape
                color={COLORS.blood}
                path="M10 82Q15 77 22 78Q17 83 10 82ZM17 84q3 4 0 5q-3-1 0-5ZM13 86q2.4 3.2 0 4q-2.4-0.8 0-4Z"
            />
            <Shape color={COLORS.outline} path="M3.5 63L22.5 60.5L23.3 66.5L4.3 69Z" />
            <Shape color={COLORS.metal} path={createSegmentPath([7, 70], [20, 59], 1.4, 1.4)} />
            <Circle cx={13.5} cy={64.5} r={2.2} fill={COLORS.arrow} />
            <Arrow from={[4, 58]} via={[12, 49]} to={[21, 54]} width={1.6} />
            <Stroke path="M28 66H32V79H28" color={COLORS.arrow} width={1.2} />
            <Measure center={[53, 72.5]} text="5–7 cm" size={7} />
        </G>
    );
}

export function CoolBurn(): ReactElement {
    return (
        <G>
            <StandingLeg outfit={CASUALTY} hipX={60} ankleX={60} />
            <Torso outfit={CASUALTY} view="profile" shoulders={[72, 44]} hips={[60, 98]} />
            <Head outfit={CASUALTY} view="profile" center={[81, 22]} angle={22} />
            <Stroke path="M160 102V46C160 26 114 26 114 46V50" width={7.5} />
            <Stroke path="M160 102V46C160 26 114 26 114 46V50" color={COLORS.metal} width={6} />
            <Arm
                outfit={CASUALTY}
                shoulder={[73, 47]}
                elbow={[92, 74]}
                wrist={[123, 80]}
                hand={{ pose: 'open' }}
            />
            <Ellipse cx={112} cy={77.5} rx={8} ry={3.3} fill={COLORS.arrow} />
            <Stroke
                path="M112 56Q112 68 108 74M114 56V73M116 56Q116 68 120 75M107 84V99M113 86V102M119 86V98"
                color={COLORS.water}
                width={2.2}
            />
            <Shape
                color={COLORS.cloth}
                path="M82 102H172V108H166Q162 126 140 126H112Q92 126 88 108H82Z"
            />
            <Measure center={[140, 14]} text="20 min" size={9} />
        </G>
    );
}

export function SupportLeg(): ReactElement {
    return (
        <G>
            <Ground y={142} />
            <G transform="translate(197 10)">
                <KneelingRescuer />
            </G>
            <SupineCasualty />
            <Target center={[198, 141]} radius={7} />
            <Stroke path="M199 136l-3 4l4 2l-3 4" color={COLORS.blood} width={1.4} />
            <Shape
                color={COLORS.padding}
                path={createSegmentPath([168, 154], [226, 154], 5.5, 5.5)}
            />
            <Stroke path="M226 150a4 4 0 1 0 2 6a2 2 0 1 0-3-2M176 152H214" />
            <Arm
                outfit={RESCUER}
                shoulder={[180, 67]}
                elbow={[168, 98]}
                wrist={[173, 126]}
                hand={{ pose: 'open', angle: 88 }}
            />
            <Arm
                outfit={RESCUER}
                shoulder={[214, 67]}
                elbow={[224, 99]}
                wrist={[218, 128]}
                hand={{ pose: 'open', angle: 94, isFlipped: true }}
            />
        </G>
    );
}

export function LegsRaised(): ReactElement {
    return (
        <G>
            <Ground y={142} />
            <Shape
                color={COLORS.padding}
                path="M184 150V124Q184 116 192 114L214 108Q224 106 224 116V150Z"
            />
            <Stroke path="M192 150V130H216V150M197 136H211" />
            <SupineCasualty areLegsRaised />
            <Arrow from={[170, 96]} to={[170, 72]} width={4} />
        </G>
    );
}
