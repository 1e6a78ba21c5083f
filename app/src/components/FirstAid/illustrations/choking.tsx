import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Arm, Leg, Torso } from './kit/Body';
import { CASUALTY, COLORS, RESCUER } from './kit/colors';
import { StandingLeg } from './kit/Figures';
import { createSegmentPath, createTransform } from './kit/geometry';
import { Hand } from './kit/Hand';
import { Head } from './kit/Head';
import { Arrow, Ground, Measure, Target } from './kit/Marks';
import { Shape, Stroke } from './kit/Shape';

export function BackBlows(): ReactElement {
    return (
        <G>
            <Ground y={196} />
            <StandingLeg outfit={RESCUER} hipX={102} ankleX={126} />
            <StandingLeg outfit={RESCUER} hipX={100} ankleX={78} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [122, 48],
                    [146, 80],
                    [170, 94],
                ]}
            />
            <Torso
                outfit={RESCUER}
                view="profile"
                joints={[
                    [116, 42],
                    [101, 98],
                ]}
            />
            <Head outfit={RESCUER} view="profile" center={[125, 20]} angle={22} />
            <StandingLeg outfit={CASUALTY} hipX={130} ankleX={148} />
            <StandingLeg outfit={CASUALTY} hipX={128} ankleX={120} />
            <Torso
                outfit={CASUALTY}
                view="profile"
                joints={[
                    [185, 81],
                    [131, 99],
                ]}
            />
            <Head outfit={CASUALTY} view="profile" center={[208, 80]} angle={78} />
            <Arm
                outfit={CASUALTY}
                joints={[
                    [184, 84],
                    [190, 116],
                    [186, 144],
                ]}
                hand={{ pose: 'edge' }}
            />
            <Hand wrist={[169, 103]} color={RESCUER.skin} pose="open" angle={-95} />
            <Target center={[173, 72]} radius={7} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [116, 45],
                    [145, 50],
                    [170, 66],
                ]}
                hand={{ pose: 'edge', angle: -28 }}
            />
            <Arrow from={[160, 22]} via={[172, 32]} to={[173, 49]} />
            <Measure center={[206, 34]} text="× 5" size={14} />
        </G>
    );
}

/** Where the fist goes, seen from the front. */
function FistPosition(): ReactElement {
    return (
        <G>
            <Shape color={CASUALTY.trousers} path="M-19 56H19L20 72H-20Z" />
            <Arm
                outfit={CASUALTY}
                joints={[
                    [-18, 3],
                    [-27, 34],
                    [-30, 58],
                ]}
                hand={{ pose: 'edge' }}
            />
            <Arm
                outfit={CASUALTY}
                joints={[
                    [18, 3],
                    [27, 34],
                    [30, 58],
                ]}
                hand={{ pose: 'edge' }}
            />
            <Torso
                outfit={CASUALTY}
                view="front"
                joints={[
                    [0, 0],
                    [0, 58],
                ]}
            />
            <Head outfit={CASUALTY} view="front" center={[0, -22]} />
            <Stroke path="M-14 36Q-7 33 0 24Q7 33 14 36" isDashed />
            <Circle cy={50} r={1.4} fill={COLORS.outline} />
            <Target center={[0, 40]} radius={8} />
            <Shape
                color={RESCUER.skin}
                path={
                    createSegmentPath([-24, 37], [-7, 40], 5, 3.5) +
                    createSegmentPath([24, 37], [13, 39], 5, 3.5)
                }
            />
            <Hand wrist={[-7, 40]} color={RESCUER.skin} pose="fist" />
            <Hand wrist={[14, 39]} color={RESCUER.skin} pose="fist" angle={175} isFlipped />
        </G>
    );
}

export function AbdominalThrusts(): ReactElement {
    return (
        <G>
            <Ground y={196} />
            <StandingLeg outfit={RESCUER} hipX={82} ankleX={100} />
            <StandingLeg outfit={RESCUER} hipX={80} ankleX={52} />
            <Torso
                outfit={RESCUER}
                view="profile"
                joints={[
                    [96, 44],
                    [81, 98],
                ]}
            />
            <Head outfit={RESCUER} view="profile" center={[102, 21]} angle={12} />
            <StandingLeg outfit={CASUALTY} hipX={108} ankleX={124} />
            <StandingLeg outfit={CASUALTY} hipX={106} ankleX={106} />
            <Arm
                outfit={CASUALTY}
                joints={[
                    [132, 52],
                    [156, 72],
                    [176, 90],
                ]}
                hand={{ pose: 'edge' }}
            />
            <Torso
                outfit={CASUALTY}
                view="profile"
                joints={[
                    [133, 48],
                    [108, 99],
                ]}
            />
            <Head outfit={CASUALTY} view="profile" center={[147, 29]} angle={35} />
            <Hand wrist={[131, 76]} color={RESCUER.skin} pose="fist" angle={85} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [96, 48],
                    [98, 80],
                    [123, 85],
                ]}
                hand={{ pose: 'fist', angle: 0 }}
            />
            <Arrow from={[166, 110]} via={[148, 110]} to={[142, 96]} />
            <Measure center={[166, 134]} text="× 5" size={14} />
            <G transform={createTransform([245, 72], 0, false, 1.45)}>
                <FistPosition />
            </G>
        </G>
    );
}

export function InfantBackBlows(): ReactElement {
    const babyLimbsPath =
        createSegmentPath([110, 110], [104, 124], 5.5, 4.5) +
        createSegmentPath([104, 124], [93, 128], 4.5, 3.3) +
        createSegmentPath([136, 123], [134, 135], 4, 3.5) +
        createSegmentPath([134, 135], [139, 144], 3.5, 3);
    return (
        <G>
            <Ground y={196} />
            <Stroke path="M60 90V198M60 143H104V198" color={COLORS.metal} width={5} />
            <Leg
                outfit={RESCUER}
                joints={[
                    [82, 130],
                    [130, 147],
                    [140, 190],
                ]}
                footAngle={0}
            />
            <Arm
                outfit={RESCUER}
                joints={[
                    [94, 76],
                    [112, 122],
                    [142, 137],
                ]}
                hand={{ pose: 'edge', angle: 15 }}
            />
            <Torso
                outfit={RESCUER}
                view="profile"
                joints={[
                    [92, 72],
                    [79, 126],
                ]}
            />
            <Head outfit={RESCUER} view="profile" center={[102, 50]} angle={28} />
            <Shape
                color={CASUALTY.shirt}
                path={createSegmentPath([112, 109], [135, 120], 10, 10)}
            />
            <Shape color={CASUALTY.skin} path={babyLimbsPath} />
            <G transform={createTransform([153, 128], 112, false, 0.8)}>
                <Head outfit={CASUALTY} view="profile" center={[0, 0]} />
            </G>
            <Target center={[135, 111]} radius={6.5} />
            <Arm
                outfit={RESCUER}
                joints={[
                    [92, 75],
                    [116, 84],
                    [135, 105],
                ]}
                hand={{ pose: 'edge', angle: -5 }}
            />
            <Arrow from={[144, 64]} via={[146, 78]} to={[141, 90]} width={3} />
            <Measure center={[176, 76]} text="× 5" size={12} />
        </G>
    );
}
