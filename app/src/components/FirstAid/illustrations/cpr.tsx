import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';

import { Arm, Leg, Torso } from './kit/Body';
import { CASUALTY, COLORS, RESCUER } from './kit/colors';
import { KneelingRescuer, PressingArms, SupineCasualty } from './kit/Figures';
import { createSegmentPath, createTransform } from './kit/geometry';
import { Head } from './kit/Head';
import { Arrow, Ground, Measure, Target } from './kit/Marks';
import { Shape, Stroke } from './kit/Shape';

export function CprHands(): ReactElement {
    return (
        <G>
            <Shape color={CASUALTY.trousers} path={createSegmentPath([52, 98], [68, 98], 11, 11)} />
            <Torso
                outfit={CASUALTY}
                view="front"
                joints={[
                    [60, 40],
                    [60, 98],
                ]}
            />
            <Arm
                outfit={CASUALTY}
                joints={[
                    [43, 44],
                    [33, 76],
                    [31, 104],
                ]}
            />
            <Arm
                outfit={CASUALTY}
                joints={[
                    [77, 44],
                    [87, 76],
                    [89, 104],
                ]}
            />
            <Head outfit={CASUALTY} view="front" center={[60, 18]} />
            <Target center={[60, 58]} radius={11} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [132, 92],
                    [92, 73],
                    [64, 60],
                ]}
                hand={{ pose: 'open', angle: 184 }}
            />
            <Arm
                outfit={RESCUER}
                joints={[
                    [132, 29],
                    [92, 45],
                    [64, 57],
                ]}
                hand={{ pose: 'fist', angle: 174, isFlipped: true }}
            />
        </G>
    );
}

/** The same posture from the casualty's head, which shows the shoulders above the hands. */
function CprSideView(): ReactElement {
    return (
        <G>
            <Stroke path="M-100 152H40" color={COLORS.ground} width={2} />
            <Leg
                outfit={RESCUER}
                joints={[
                    [-50, 98],
                    [-40, 142],
                    [-84, 140],
                ]}
                footAngle={150}
                isFootFlipped
            />
            <Torso
                outfit={RESCUER}
                view="profile"
                joints={[
                    [0, 58],
                    [-47, 94],
                ]}
            />
            <Head outfit={RESCUER} view="profile" center={[19, 44]} angle={55} />
            <Ellipse
                cx={0}
                cy={137}
                rx={25}
                ry={13}
                fill={CASUALTY.shirt}
                stroke={COLORS.outline}
                strokeWidth={0.8}
            />
            <G transform={createTransform([0, 140], 0, false, 0.9)}>
                <Head outfit={CASUALTY} view="back" center={[0, 0]} />
            </G>
            <Arm
                outfit={RESCUER}
                joints={[
                    [0, 59],
                    [0, 90],
                    [0, 119],
                ]}
                hand={{ pose: 'edge', angle: 0 }}
            />
            <Stroke path="M0 59V120" color={COLORS.arrow} width={2} isDashed />
        </G>
    );
}

export function CprPosture(): ReactElement {
    return (
        <G>
            <Ground y={142} />
            <G x={84}>
                <KneelingRescuer />
            </G>
            <SupineCasualty />
            <G x={84}>
                <PressingArms />
            </G>
            <Arrow from={[44, 72]} to={[44, 102]} width={4.5} />
            <Measure center={[84, 164]} text="5–6 cm" />
            <G transform={createTransform([208, 2], 0, false, 0.68)}>
                <CprSideView />
            </G>
        </G>
    );
}

export function OpenAirway(): ReactElement {
    return (
        <G>
            <Ground y={146} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [104, 66],
                    [92, 92],
                    [70, 108],
                ]}
                hand={{ pose: 'twoFingers', angle: 138, isFlipped: true }}
            />
            <SupineCasualty isHeadTilted />
            <Arm
                outfit={RESCUER}
                joints={[
                    [34, 62],
                    [14, 92],
                    [24, 119],
                ]}
                hand={{ pose: 'open', angle: 72, isFlipped: true }}
            />
            <Arrow from={[14, 124]} via={[8, 132]} to={[15, 141]} width={2.2} />
            <Arrow from={[54, 112]} via={[53, 106]} to={[48, 103]} width={2.2} />
        </G>
    );
}

export function ChildCpr(): ReactElement {
    return (
        <G>
            <Ground y={144} />
            <G x={96} y={6}>
                <KneelingRescuer />
            </G>
            <G transform={createTransform([30, 40], 0, false, 0.74)}>
                <SupineCasualty />
            </G>
            <Arm
                outfit={RESCUER}
                joints={[
                    [112, 63],
                    [126, 88],
                    [118, 106],
                ]}
                hand={{ pose: 'open' }}
            />
            <Target center={[90, 132]} radius={6} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [82, 63],
                    [86, 95],
                    [90, 127],
                ]}
                hand={{ pose: 'edge', angle: -8 }}
            />
            <Arrow from={[52, 78]} to={[52, 106]} width={4} />
            <Measure center={[168, 96]} text="5 cm" />
        </G>
    );
}

export function InfantCpr(): ReactElement {
    const babyLimbsPath = [-1, 1]
        .map(
            (side) =>
                createSegmentPath([side * 10, 35], [side * 22, 37], 4, 3.5) +
                createSegmentPath([side * 22, 37], [side * 26, 26], 3.5, 3) +
                createSegmentPath([side * 26, 24], [side * 26.5, 21], 3.6, 3.4) +
                createSegmentPath([side * 8, 88], [side * 14, 91], 3.3, 2.6) +
                createSegmentPath([side * 6, 64], [side * 12, 76], 5.5, 4.5) +
                createSegmentPath([side * 12, 76], [side * 8, 88], 4.5, 3.3),
        )
        .join('');
    return (
        <G>
            <Shape
                color={CASUALTY.skin}
                path={babyLimbsPath + createSegmentPath([0, 40], [0, 58], 12.5, 12)}
            />
            <Shape color={CASUALTY.shirt} path="M-12 59H12Q12 66 4 71H-4Q-12 66-12 59Z" />
            <Head outfit={CASUALTY} view="front" center={[0, 18]} />
            <Target center={[0, 45]} radius={5.5} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [-44, 112],
                    [-34, 82],
                    [-16, 55],
                ]}
                hand={{ pose: 'thumbOut', angle: -88, isFlipped: true }}
            />
            <Arm
                outfit={RESCUER}
                joints={[
                    [44, 112],
                    [34, 82],
                    [16, 55],
                ]}
                hand={{ pose: 'thumbOut', angle: -92 }}
            />
            <Measure center={[48, 44]} text="4 cm" size={6.5} />
        </G>
    );
}
