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
            <Torso outfit={CASUALTY} view="front" shoulders={[60, 40]} hips={[60, 98]} />
            <Arm outfit={CASUALTY} shoulder={[43, 44]} elbow={[33, 76]} wrist={[31, 104]} />
            <Arm outfit={CASUALTY} shoulder={[77, 44]} elbow={[87, 76]} wrist={[89, 104]} />
            <Head outfit={CASUALTY} view="front" center={[60, 18]} />
            <Target center={[60, 58]} radius={11} />
            <Arm
                outfit={RESCUER}
                shoulder={[132, 92]}
                elbow={[92, 73]}
                wrist={[64, 60]}
                hand={{ pose: 'open', angle: 184 }}
            />
            <Arm
                outfit={RESCUER}
                shoulder={[132, 29]}
                elbow={[92, 45]}
                wrist={[64, 57]}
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
                hip={[-50, 98]}
                knee={[-40, 142]}
                ankle={[-84, 140]}
                footAngle={150}
                isFootFlipped
            />
            <Torso outfit={RESCUER} view="profile" shoulders={[0, 58]} hips={[-47, 94]} />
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
                shoulder={[0, 59]}
                elbow={[0, 90]}
                wrist={[0, 119]}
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
            <G transform="translate(84 0)">
                <KneelingRescuer />
            </G>
            <SupineCasualty />
            <G transform="translate(84 0)">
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
                shoulder={[104, 66]}
                elbow={[92, 92]}
                wrist={[70, 108]}
                hand={{ pose: 'twoFingers', angle: 138, isFlipped: true }}
            />
            <SupineCasualty isHeadTilted />
            <Arm
                outfit={RESCUER}
                shoulder={[34, 62]}
                elbow={[14, 92]}
                wrist={[24, 119]}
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
            <G transform="translate(96 6)">
                <KneelingRescuer />
            </G>
            <G transform={createTransform([30, 40], 0, false, 0.74)}>
                <SupineCasualty />
            </G>
            <Arm
                outfit={RESCUER}
                shoulder={[112, 63]}
                elbow={[126, 88]}
                wrist={[118, 106]}
                hand={{ pose: 'open' }}
            />
            <Target center={[90, 132]} radius={6} />
            <Arm
                outfit={RESCUER}
                shoulder={[82, 63]}
                elbow={[86, 95]}
                wrist={[90, 127]}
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
                shoulder={[-44, 112]}
                elbow={[-34, 82]}
                wrist={[-16, 55]}
                hand={{ pose: 'thumbOut', angle: -88, isFlipped: true }}
            />
            <Arm
                outfit={RESCUER}
                shoulder={[44, 112]}
                elbow={[34, 82]}
                wrist={[16, 55]}
                hand={{ pose: 'thumbOut', angle: -92 }}
            />
            <Measure center={[48, 44]} text="4 cm" size={6.5} />
        </G>
    );
}
