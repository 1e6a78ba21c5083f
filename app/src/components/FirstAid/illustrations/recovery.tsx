import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Arm, Leg, Torso } from './kit/Body';
import { CASUALTY, COLORS, RESCUER } from './kit/colors';
import { createSegmentPath } from './kit/geometry';
import { Head } from './kit/Head';
import { Arrow, Measure } from './kit/Marks';
import { Shape, Stroke } from './kit/Shape';

// Every stage is seen from above, with the rescuer kneeling on the side nearest the viewer.

function NearArm(): ReactElement {
    return (
        <Arm
            outfit={CASUALTY}
            shoulder={[72, 80]}
            elbow={[72, 114]}
            wrist={[43, 114]}
            hand={{ pose: 'open' }}
        />
    );
}

function FaceUpCasualty({ isKneeRaised = false }: { isKneeRaised?: boolean }): ReactElement {
    return (
        <G>
            <Leg
                outfit={CASUALTY}
                hip={[130, 71]}
                knee={[178, 72]}
                ankle={[222, 72]}
                footAngle={72}
                isFootFlipped
            />
            <Leg
                outfit={CASUALTY}
                hip={[130, 53]}
                knee={isKneeRaised ? [160, 24] : [178, 52]}
                ankle={isKneeRaised ? [184, 52] : [222, 52]}
                footAngle={isKneeRaised ? -5 : -72}
            />
            <Torso outfit={CASUALTY} view="front" shoulders={[70, 62]} hips={[126, 62]} />
            <Head outfit={CASUALTY} view="front" center={[47, 62]} angle={-90} />
            <NearArm />
        </G>
    );
}

function RescuerFromAbove({ x }: { x: number }): ReactElement {
    return (
        <G transform={`translate(${x} 0)`}>
            <Shape
                color={RESCUER.trousers}
                path={
                    createSegmentPath([-10, 146], [-12, 185], 11, 6) +
                    createSegmentPath([10, 146], [12, 185], 11, 6)
                }
            />
            <Torso outfit={RESCUER} view="front" shoulders={[0, 114]} hips={[0, 148]} />
            <Head outfit={RESCUER} view="back" center={[0, 101]} />
        </G>
    );
}

export function RecoveryArm(): ReactElement {
    return (
        <G>
            <FaceUpCasualty />
            <Arm
                outfit={CASUALTY}
                shoulder={[72, 44]}
                elbow={[104, 36]}
                wrist={[132, 35]}
                hand={{ pose: 'open' }}
            />
            <RescuerFromAbove x={134} />
            <Arm
                outfit={RESCUER}
                shoulder={[116, 117]}
                elbow={[96, 134]}
                wrist={[74, 126]}
                hand={{ pose: 'open', angle: 215, isFlipped: true }}
            />
            <Arm outfit={RESCUER} shoulder={[152, 117]} elbow={[166, 130]} wrist={[160, 146]} />
            <Arrow from={[74, 150]} via={[48, 152]} to={[40, 134]} />
        </G>
    );
}

/** The casualty's far arm across the chest, and the rescuer holding its hand to the cheek. */
function HandHeldToCheek(): ReactElement {
    return (
        <G>
            <Arm
                outfit={CASUALTY}
                shoulder={[73, 44]}
                elbow={[91, 68]}
                wrist={[64, 76]}
                hand={{ pose: 'open', angle: 185 }}
            />
            <RescuerFromAbove x={118} />
            <Arm
                outfit={RESCUER}
                shoulder={[100, 117]}
                elbow={[80, 104]}
                wrist={[64, 90]}
                hand={{ pose: 'open', angle: 225, isFlipped: true }}
            />
        </G>
    );
}

export function RecoveryCheek(): ReactElement {
    return (
        <G>
            <FaceUpCasualty />
            <HandHeldToCheek />
            <Arm outfit={RESCUER} shoulder={[136, 117]} elbow={[150, 130]} wrist={[144, 146]} />
            <Arrow from={[120, 28]} via={[112, 58]} to={[102, 66]} />
        </G>
    );
}

export function RecoveryKnee(): ReactElement {
    return (
        <G>
            <FaceUpCasualty isKneeRaised />
            <HandHeldToCheek />
            <Arm
                outfit={RESCUER}
                shoulder={[136, 115]}
                elbow={[152, 78]}
                wrist={[156, 42]}
                hand={{ pose: 'open' }}
            />
            <Arrow from={[182, 20]} via={[222, 52]} to={[186, 104]} width={4.5} />
        </G>
    );
}

export function RecoverySide(): ReactElement {
    return (
        <G>
            <Leg
                outfit={CASUALTY}
                hip={[130, 66]}
                knee={[178, 70]}
                ankle={[222, 68]}
                footAngle={70}
                isFootFlipped
            />
            <Arm
                outfit={CASUALTY}
                shoulder={[72, 74]}
                elbow={[70, 114]}
                wrist={[41, 116]}
                hand={{ pose: 'open' }}
            />
            <Leg
                outfit={CASUALTY}
                hip={[130, 64]}
                knee={[132, 112]}
                ankle={[176, 114]}
                footAngle={80}
                isFootFlipped
            />
            <G transform="translate(0 132) scale(1 -1)">
                <Torso outfit={CASUALTY} view="profile" shoulders={[70, 66]} hips={[124, 68]} />
            </G>
            <Arm
                outfit={CASUALTY}
                shoulder={[73, 64]}
                elbow={[88, 94]}
                wrist={[58, 82]}
                hand={{ pose: 'open', angle: 198 }}
            />
            <G transform="translate(0 132) scale(1 -1)">
                <Head outfit={CASUALTY} view="profile" center={[47, 66]} angle={-112} />
            </G>
            <Stroke path="M140 94H151V105" color={COLORS.arrow} width={1.6} />
            <Measure center={[172, 91]} text="90°" size={9} />
            <Arrow from={[22, 76]} via={[16, 56]} to={[32, 44]} width={3} />
        </G>
    );
}
