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
            joints={[
                [72, 80],
                [72, 114],
                [43, 114],
            ]}
            hand={{ pose: 'open' }}
        />
    );
}

function FaceUpCasualty({ isKneeRaised = false }: { isKneeRaised?: boolean }): ReactElement {
    return (
        <G>
            <Leg
                outfit={CASUALTY}
                joints={[
                    [130, 71],
                    [178, 72],
                    [222, 72],
                ]}
                footAngle={72}
                isFootFlipped
            />
            <Leg
                outfit={CASUALTY}
                joints={
                    isKneeRaised
                        ? [
                              [130, 53],
                              [160, 24],
                              [184, 52],
                          ]
                        : [
                              [130, 53],
                              [178, 52],
                              [222, 52],
                          ]
                }
                footAngle={isKneeRaised ? -5 : -72}
            />
            <Torso
                outfit={CASUALTY}
                view="front"
                joints={[
                    [70, 62],
                    [126, 62],
                ]}
            />
            <Head outfit={CASUALTY} view="front" center={[47, 62]} angle={-90} />
            <NearArm />
        </G>
    );
}

function ArmToCheek(): ReactElement {
    return (
        <Arm
            outfit={CASUALTY}
            joints={[
                [73, 44],
                [91, 68],
                [64, 76],
            ]}
            hand={{ pose: 'open', angle: 185 }}
        />
    );
}

function RescuerFromAbove({ x }: { x: number }): ReactElement {
    return (
        <G x={x}>
            <Shape
                color={RESCUER.trousers}
                path={
                    createSegmentPath([-10, 146], [-12, 185], 11, 6) +
                    createSegmentPath([10, 146], [12, 185], 11, 6)
                }
            />
            <Torso
                outfit={RESCUER}
                view="front"
                joints={[
                    [0, 114],
                    [0, 148],
                ]}
            />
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
                joints={[
                    [72, 44],
                    [104, 36],
                    [132, 35],
                ]}
                hand={{ pose: 'open' }}
            />
            <RescuerFromAbove x={134} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [116, 117],
                    [96, 134],
                    [74, 126],
                ]}
                hand={{ pose: 'open', angle: 215, isFlipped: true }}
            />
            <Arm
                outfit={RESCUER}
                joints={[
                    [152, 117],
                    [166, 130],
                    [160, 146],
                ]}
            />
            <Arrow from={[74, 150]} via={[48, 152]} to={[40, 134]} />
        </G>
    );
}

export function RecoveryCheek(): ReactElement {
    return (
        <G>
            <FaceUpCasualty />
            <ArmToCheek />
            <RescuerFromAbove x={118} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [100, 117],
                    [80, 104],
                    [64, 90],
                ]}
                hand={{ pose: 'open', angle: 225, isFlipped: true }}
            />
            <Arm
                outfit={RESCUER}
                joints={[
                    [136, 117],
                    [150, 130],
                    [144, 146],
                ]}
            />
            <Arrow from={[120, 28]} via={[112, 58]} to={[102, 66]} />
        </G>
    );
}

export function RecoveryKnee(): ReactElement {
    return (
        <G>
            <FaceUpCasualty isKneeRaised />
            <ArmToCheek />
            <RescuerFromAbove x={118} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [100, 117],
                    [80, 104],
                    [64, 90],
                ]}
                hand={{ pose: 'open', angle: 225, isFlipped: true }}
            />
            <Arm
                outfit={RESCUER}
                joints={[
                    [136, 115],
                    [152, 78],
                    [156, 42],
                ]}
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
                joints={[
                    [130, 66],
                    [178, 70],
                    [222, 68],
                ]}
                footAngle={70}
                isFootFlipped
            />
            <Arm
                outfit={CASUALTY}
                joints={[
                    [72, 74],
                    [70, 114],
                    [41, 116],
                ]}
                hand={{ pose: 'open' }}
            />
            <Leg
                outfit={CASUALTY}
                joints={[
                    [130, 64],
                    [132, 112],
                    [176, 114],
                ]}
                footAngle={80}
                isFootFlipped
            />
            <G transform="translate(0 132) scale(1 -1)">
                <Torso
                    outfit={CASUALTY}
                    view="profile"
                    joints={[
                        [70, 66],
                        [124, 68],
                    ]}
                />
            </G>
            <Arm
                outfit={CASUALTY}
                joints={[
                    [73, 64],
                    [88, 94],
                    [58, 82],
                ]}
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
